import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/theme/tokens';
import type { IconName } from '@/types/icons';

import { Card } from './Card';
import { Column } from './Flex';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface FigureTileProps {
  icon: IconName;
  tone: Tone;
  value: string;
  label: string;
  onPress?(): void;
}

/** A figure with its caption. In a wrapping `Row`, two share a line unless a long figure needs all of it. */
export function FigureTile({ icon, tone, value, label, onPress }: FigureTileProps): ReactElement {
  return (
    <Card onPress={onPress} accessibilityLabel={`${label}: ${value}`} style={styles.tile}>
      <IconTile icon={icon} tone={tone} size={38} />
      <Column gap="none" style={styles.text}>
        <Text variant="figure" numberOfLines={1}>
          {value}
        </Text>
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '48.5%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
  },
  text: { flexShrink: 1 },
});
