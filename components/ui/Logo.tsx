import { Image } from 'expo-image';
import type { ReactElement } from 'react';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Image
      aria-hidden
      source={require('../../assets/logo.png')}
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    />
  );
}
