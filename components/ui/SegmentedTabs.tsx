import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/contexts/ThemeContext';
import { radius, sizes, spacing } from '@/theme/tokens';

import type { ChoiceProps } from './Chips';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One choice among two to five short options that share the width. */
export function SegmentedTabs<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="label"
                tone={isSelected ? 'brand' : 'secondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.input,
  },
  target: { flexGrow: 1, flexShrink: 1, height: sizes.touchTarget, paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
  },
  selectedSegment: { backgroundColor: colors.surface, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
