import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { NARROW_WIDTH, useScaledWidth } from '@/hooks/useScaledWidth';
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

const MAX_HALF_WIDTH_VALUE_LENGTH = 9;
/** The scaled width below which the icon shrinks. */
const MIN_WIDTH_FOR_FULL_ICON = 375;

/** A figure with its caption. In a wrapping `Row`, two share a line unless a long figure needs all of it. */
export function FigureTile({ icon, tone, value, label, onPress }: FigureTileProps): ReactElement {
  const scaledWidth = useScaledWidth();
  const flexBasis = value.length > MAX_HALF_WIDTH_VALUE_LENGTH ? '100%' : '47%';
  return (
    <Card onPress={onPress} accessibilityLabel={`${label}: ${value}`} style={[styles.tile, { flexBasis }]}>
      {scaledWidth >= NARROW_WIDTH && (
        <IconTile icon={icon} tone={tone} size={scaledWidth >= MIN_WIDTH_FOR_FULL_ICON ? 38 : 30} />
      )}
      <Column gap="none" style={styles.text}>
        <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
  },
  text: { flexShrink: 1 },
});
