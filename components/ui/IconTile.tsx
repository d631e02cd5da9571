import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { Tone } from '@/theme/tokens';
import type { IconName } from '@/types/icons';
import { getInitials } from '@/utils/text';

import { Icon } from './Icon';
import { Text } from './Text';

const AVATAR_TONES: readonly Tone[] = ['brand', 'teal', 'info', 'success', 'warning'];

function Tile({ tone, size, children }: { tone: Tone; size: number; children: ReactNode }): ReactElement {
  const backgroundColor = useTheme().colors.tints[tone];
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {children}
    </View>
  );
}

export function IconTile({
  icon,
  tone = 'brand',
  size = 40,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  return (
    <Tile tone={tone} size={size}>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.5)} />
    </Tile>
  );
}

/** A person's initials. The same name always gets the same tone. */
export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactElement {
  const nameHash = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const tone = AVATAR_TONES[nameHash % AVATAR_TONES.length] ?? 'brand';
  const fontSize = Math.round(size * 0.35);
  return (
    <Tile tone={tone} size={size}>
      <Text variant="figure" tone={tone} allowFontScaling={false} style={{ fontSize, lineHeight: fontSize * 1.5 }}>
        {getInitials(name)}
      </Text>
    </Tile>
  );
}
