import type { ReactElement, ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook, useTheme } from '@/contexts/ThemeContext';
import { radius } from '@/theme/tokens';
import { formatFieldName, MEASUREMENT_UNITS } from '@/utils/measurements';
import { joinParts } from '@/utils/text';

import type { MeasurementForm } from './measurementSchema';
import type { Keypad } from './useKeypad';

const DIGIT_ROWS = [
  { digits: ['1', '2', '3'], fraction: '¼' },
  { digits: ['4', '5', '6'], fraction: '½' },
  { digits: ['7', '8', '9'], fraction: '¾' },
];

interface MeasurementFooterProps {
  form: MeasurementForm;
  keypad: Keypad;
  /** The submit buttons. */
  children: ReactNode;
}

/** Shows the keypad while a field is being entered, and the submit buttons otherwise. */
export function MeasurementFooter({ form: { control }, keypad, children }: MeasurementFooterProps): ReactElement {
  const [fields, unit] = useWatch({ control, name: ['fields', 'unit'] });
  const fieldsError = useFormState({ control }).errors.fields;
  const errorMessage = fieldsError?.root?.message ?? fieldsError?.message;
  const activeField = fields[keypad.activeIndex ?? -1];
  if (!activeField) {
    return (
      <>
        {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
        {children}
      </>
    );
  }
  return (
    <Column role="group" aria-label="Keypad" gap="sm">
      <Row justify="space-between">
        <Column fill>
          <Text variant="label" tone="secondary" numberOfLines={1}>
            {joinParts(formatFieldName(activeField.key), MEASUREMENT_UNITS[unit].label)}
          </Text>
        </Column>
        <TextButton label="Done" icon="chevron-down" onPress={keypad.close} />
      </Row>
      <Keys keypad={keypad} />
    </Column>
  );
}

function Keys({ keypad }: { keypad: Keypad }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const renderKey = (key: string, { label = key, isFraction = false } = {}) => (
    <Touchable
      key={key}
      aria-label={label}
      onPress={() => keypad.pressKey(key)}
      style={[styles.key, isFraction && styles.fractionKey]}
    >
      {key === 'backspace' ? (
        <Icon name="backspace-outline" size={23} color={colors.text} />
      ) : (
        <Text variant="title" tone={isFraction ? 'brand' : undefined} maxFontSizeMultiplier={1.2}>
          {key}
        </Text>
      )}
    </Touchable>
  );

  return (
    <>
      {DIGIT_ROWS.map(({ digits, fraction }) => (
        <Row key={fraction} gap="sm">
          {digits.map((digit) => renderKey(digit))}
          {renderKey(fraction, { isFraction: true })}
        </Row>
      ))}
      <Row gap="sm">
        {renderKey('.', { label: 'Decimal point' })}
        {renderKey('0')}
        {renderKey('backspace', { label: 'Backspace' })}
        <Touchable aria-label="Next" onPress={keypad.moveToNextField} style={[styles.key, styles.nextKey]}>
          <Text variant="strong" color={colors.onBrand} maxFontSizeMultiplier={1.2}>
            Next
          </Text>
        </Touchable>
      </Row>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  key: {
    flex: 1,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.input,
  },
  fractionKey: { backgroundColor: colors.tints.brand },
  nextKey: { backgroundColor: colors.brand },
}));
