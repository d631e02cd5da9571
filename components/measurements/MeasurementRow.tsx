import { type ReactElement, useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { useRevealView } from '@/components/ui/ScrollArea';
import { Text } from '@/components/ui/Text';
import { createStylesHook, useTheme } from '@/contexts/ThemeContext';
import { radius, sizes, spacing, typography } from '@/theme/tokens';
import { formatMeasurement, type MeasurementUnit, parseMeasurement } from '@/utils/measurements';

import type { MeasurementForm } from './measurementSchema';
import type { Keypad } from './useKeypad';

interface MeasurementRowProps {
  control: MeasurementForm['control'];
  keypad: Keypad;
  index: number;
  label: string;
  unit: MeasurementUnit;
  /** Shown as "was 30" while the field holds something else. */
  previousValue: number | undefined;
}

export function MeasurementRow({
  control,
  keypad,
  index,
  label,
  unit,
  previousValue,
}: MeasurementRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: `fields.${index}.text` });
  const isActive = keypad.activeIndex === index;

  // Scrolling to the row above the active one keeps both rows visible above the keypad.
  const isScrollTarget = keypad.activeIndex === index + 1 || (isActive && index === 0);
  const rowRef = useRef<View>(null);
  const revealView = useRevealView();
  useEffect(() => {
    if (isScrollTarget && rowRef.current) revealView?.(rowRef.current);
  }, [isScrollTarget, revealView]);

  return (
    <View ref={rowRef} collapsable={false} style={styles.row}>
      <Row gap="sm">
        <Column fill>
          <Text aria-hidden variant={isActive ? 'strong' : 'body'}>
            {label}
          </Text>
        </Column>
        {previousValue !== undefined && previousValue !== parseMeasurement(value) && (
          <Text variant="caption" tone="secondary">{`was ${formatMeasurement(previousValue, unit)}`}</Text>
        )}
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => keypad.activateField(index)}
          onSubmitEditing={keypad.moveToNextField}
          submitBehavior="submit"
          inputMode="none"
          selectTextOnFocus
          autoCorrect={false}
          cursorColor={colors.brand}
          maxFontSizeMultiplier={1.2}
          style={[styles.input, isActive && styles.activeInput, error && styles.invalidInput]}
        />
      </Row>
      {error && (
        <Text role="alert" variant="caption" tone="danger" align="right">
          {error.message}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingVertical: 6, gap: spacing.xs },
  input: {
    width: 96,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: 0,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.input,
    backgroundColor: colors.input,
    color: colors.text,
    fontSize: typography.figure.fontSize,
    fontWeight: typography.figure.fontWeight,
    textAlign: 'right',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  activeInput: { borderColor: colors.brand, backgroundColor: colors.surface },
  invalidInput: { borderColor: colors.danger },
}));
