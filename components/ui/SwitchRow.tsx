import type { ReactElement } from 'react';
import { StyleSheet, Switch } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { heroColors, sizes } from '@/theme/tokens';

import { Column, Row } from './Flex';
import { Text } from './Text';

export interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function SwitchRow({ label, description, value, onChange, disabled }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row style={styles.row}>
      <Column fill gap="none">
        <Text variant="strong">{label}</Text>
        {description ? (
          <Text variant="caption" tone="secondary">
            {description}
          </Text>
        ) : null}
      </Column>
      <Switch
        // Switch does not pass aria-label to the native control.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        thumbColor={heroColors.text}
        trackColor={{ true: colors.brand, false: colors.textSecondary }}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: sizes.touchTarget } });
