import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { MAX_FONT_SCALE, type Tone, typography } from '@/theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: Tone | 'secondary';
  /** Overrides `tone`, for text on the hero or on a filled button. */
  color?: string;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', tone, color, align, style, ...props }: TextProps): ReactElement {
  const { colors } = useTheme();
  const toneColor = tone === 'secondary' ? colors.textSecondary : colors[tone ?? 'text'];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[typography[variant], { color: color ?? toneColor, textAlign: align }, style]}
    />
  );
}
