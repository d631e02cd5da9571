import type { ReactElement } from 'react';
import { type FlexStyle, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme/tokens';

interface FlexProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
  wrap?: boolean;
}

function buildStyle({ gap = 'md', align, justify, fill, wrap }: FlexProps): FlexStyle {
  return {
    gap: gap === 'none' ? undefined : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
    minWidth: 0,
  };
}

export function Column({ gap, align, justify, fill, wrap, style, ...props }: FlexProps): ReactElement {
  return <View {...props} style={[buildStyle({ gap, align, justify, fill, wrap }), style]} />;
}

export function Row({ align = 'center', style, ...props }: FlexProps): ReactElement {
  return <Column {...props} align={align} style={[{ flexDirection: 'row' }, style]} />;
}
