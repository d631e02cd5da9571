import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';

import { createStylesHook, useTheme } from '@/contexts/ThemeContext';
import { radius, sizes, spacing } from '@/theme/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

interface ChipProps {
  label: string;
  onPress(): void;
  /** Leave it undefined for a chip that is an action rather than a choice. */
  isSelected?: boolean;
  onLayout?: ViewProps['onLayout'];
}

export function Chip({ label, onPress, isSelected, onLayout }: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      onLayout={onLayout}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text variant="label" color={isSelected ? colors.onBrand : undefined} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One choice among chips. They scroll sideways to the screen's edges, or wrap onto more lines. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  wrap,
}: ChoiceProps<Value> & { wrap?: boolean }): ReactElement {
  const styles = useStyles();
  const [chipOffsets, setChipOffsets] = useState<Record<string, number>>({});
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.group, wrap && styles.wrapped]}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={
            wrap
              ? undefined
              : ({ nativeEvent: { layout } }) => setChipOffsets((offsets) => ({ ...offsets, [option.value]: layout.x }))
          }
        />
      ))}
    </View>
  );
  return wrap ? group : <ChipScroller selectedOffset={chipOffsets[String(value)]}>{group}</ChipScroller>;
}

/** The width that stays in sight before the selected chip. */
const LEADING_WIDTH = 120;

/** Scrolls a row of chips sideways, to the screen's edges, and brings the chip at `selectedOffset` into sight. */
export function ChipScroller({
  children,
  selectedOffset,
}: {
  children: ReactNode;
  selectedOffset?: number;
}): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (selectedOffset !== undefined)
      scrollViewRef.current?.scrollTo({ x: Math.max(selectedOffset - LEADING_WIDTH, 0) });
  }, [selectedOffset]);
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrolled}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  group: { flexDirection: 'row', columnGap: spacing.sm },
  scrolled: { paddingHorizontal: spacing.lg },
  wrapped: { flexWrap: 'wrap', marginVertical: -spacing.xs },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center', maxWidth: 280 },
  chip: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 14,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.brand, borderColor: colors.brand },
}));
