import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/theme/tokens';

import { Row } from './Flex';
import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  /** Emphasizes the line, as for a total. */
  isTotal?: boolean;
  tone?: Tone;
}

export function ValueRow({ label, value, isTotal, tone }: ValueRowProps): ReactElement {
  return (
    <Row justify="space-between" align="flex-start" accessible>
      <Text variant={isTotal ? 'heading' : 'body'} tone={isTotal ? undefined : 'secondary'} style={styles.label}>
        {label}
      </Text>
      <Text variant={isTotal ? 'heading' : 'strong'} tone={tone} align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { maxWidth: '60%' }, value: { flex: 1 } });
