import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook, useTheme } from '@/contexts/ThemeContext';
import { radius } from '@/theme/tokens';
import type { Order } from '@/types';

import { OrderThumbnail } from './OrderThumbnail';
import { SketchViewer } from './SketchViewer';

/** The order's thumbnail, which opens the full-screen viewer if the order has sketches. */
export function SketchPreview({ order, size }: { order: Order; size: number }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const thumbnail = <OrderThumbnail order={order} size={size} />;
  if (order.sketchUrls.length === 0) return thumbnail;
  return (
    <View>
      <Touchable aria-label="View sketches" onPress={() => setIsOpen(true)}>
        {thumbnail}
        <View style={styles.badge}>
          <Icon name="expand" size={13} color={colors.onBrand} />
        </View>
      </Touchable>
      {isOpen && <SketchViewer urls={order.sketchUrls} initialIndex={0} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.brand,
  },
}));
