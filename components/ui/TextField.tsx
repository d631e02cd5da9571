import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { MAX_FONT_SCALE, spacing, typography } from '@/theme/tokens';
import type { IconName } from '@/types/icons';

import { buildInputBoxStyle, FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useRevealOnKeyboard } from './ScrollArea';
import { Text } from './Text';

export interface TextFieldProps extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  /** Text before or after the value, such as "₹" or "m". */
  prefix?: string;
  suffix?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A white box, for a field that stands on the canvas by itself. */
  isRaised?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  error,
  warning,
  hint,
  fill,
  icon,
  prefix,
  suffix,
  leading,
  trailing,
  isRaised,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const frameRef = useRevealOnKeyboard(isFocused);

  return (
    <FieldFrame {...{ label, hideLabel, error, warning, hint, fill }} ref={frameRef}>
      <View
        style={[
          buildInputBoxStyle(colors, { hasError: Boolean(error), isFocused }),
          isRaised && { backgroundColor: colors.surface },
        ]}
      >
        {leading}
        {icon && <Icon name={icon} />}
        {prefix ? <Text tone="secondary">{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.brand}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
        />
        {suffix ? <Text tone="secondary">{suffix}</Text> : null}
        {(secureTextEntry || trailing) && (
          <View style={styles.trailing}>
            {trailing ?? (
              <IconButton
                plain
                icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
                label={isRevealed ? 'Hide text' : 'Show text'}
                onPress={() => setIsRevealed(!isRevealed)}
              />
            )}
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 84, textAlignVertical: 'top' },
  trailing: { marginRight: -spacing.sm },
});
