import type { ReactElement, ReactNode, Ref } from 'react';
import { Keyboard, StyleSheet, type View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { NARROW_WIDTH, useScaledWidth } from '@/hooks/useScaledWidth';
import type { IconName } from '@/types/icons';

import { buildInputBoxStyle, FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PickerFieldProps extends FieldFrameProps {
  /** The chosen value as the user reads it. */
  text: string | undefined;
  placeholder?: string;
  icon?: IconName;
  leading?: ReactNode;
  disabled?: boolean;
  onPress(): void;
  ref?: Ref<View>;
}

/** Looks like an input and opens a picker. Its accessible name is "<label>: <text>". */
export function PickerField({
  text,
  placeholder = 'Choose',
  icon,
  leading,
  disabled,
  onPress,
  ...frameProps
}: PickerFieldProps): ReactElement {
  const { colors } = useTheme();
  const hasRoomForIcon = useScaledWidth() >= NARROW_WIDTH || !frameProps.fill;
  const openPicker = () => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${text ?? placeholder}`}
        disabled={disabled}
        onPress={openPicker}
        style={buildInputBoxStyle(colors, { hasError: Boolean(frameProps.error) })}
      >
        {leading ?? (icon && hasRoomForIcon && <Icon name={icon} />)}
        <Text
          variant={leading ? 'strong' : 'body'}
          tone={text ? undefined : 'secondary'}
          numberOfLines={1}
          style={styles.text}
        >
          {text ?? placeholder}
        </Text>
        {!disabled && !frameProps.fill && <Icon name="chevron-down" size={18} />}
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
