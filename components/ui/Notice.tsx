import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { radius, spacing, type Tone } from '@/theme/tokens';
import type { IconName } from '@/types/icons';

import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  danger: 'alert-circle',
  warning: 'warning',
  success: 'checkmark-circle',
};

interface NoticeProps {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Actions, usually `Chip`s. */
  children?: ReactNode;
}

export function Notice({ tone, icon, title, message, children }: NoticeProps): ReactElement {
  const backgroundColor = useTheme().colors.tints[tone];
  return (
    <Column role={tone === 'danger' ? 'alert' : undefined} gap="xs" style={[styles.notice, { backgroundColor }]}>
      <Row align="flex-start" gap="sm">
        <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'information-circle'} tone={tone} size={19} />
        <Column fill gap="xs">
          {title ? (
            <Text variant="strong" tone={tone}>
              {title}
            </Text>
          ) : null}
          {message ? <Text style={styles.message}>{message}</Text> : null}
        </Column>
      </Row>
      {children ? (
        <Row wrap gap="none" style={styles.actions}>
          {children}
        </Row>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radius.control },
  message: { fontSize: 14, lineHeight: 20 },
  actions: { columnGap: spacing.sm, marginBottom: -spacing.xs },
});
