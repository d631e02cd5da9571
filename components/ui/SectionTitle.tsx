import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Row } from './Flex';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

interface SectionTitleProps {
  title: string;
  /** Secondary text on the right, such as a count. */
  note?: string;
  action?: TextButtonProps;
}

export function SectionTitle({ title, note, action }: SectionTitleProps): ReactElement {
  return (
    <Row justify="space-between" style={styles.row}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {note ? (
        <Text variant="label" tone="secondary">
          {note}
        </Text>
      ) : null}
      {action && <TextButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 28, marginBottom: -spacing.xs }, title: { flexShrink: 1 } });
