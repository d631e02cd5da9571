import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useDevice } from '@/contexts/ServicesContext';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be tapped: a button role, a light haptic and a pressed state. */
export function Touchable({ onPress, style, role = 'button', ...props }: TouchableProps): ReactElement {
  const { playTapHaptic } = useDevice();
  return (
    <Pressable
      {...props}
      role={role}
      onPress={() => {
        playTapHaptic();
        onPress();
      }}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }]}
    />
  );
}
