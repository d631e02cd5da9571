import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import type { Order } from '@/types';

import { SketchImage } from './SketchImage';

/** The order's first sketch, or an icon tile if it has none. */
export function OrderThumbnail({ order, size }: { order: Pick<Order, 'sketchUrls'>; size: number }): ReactElement {
  const [url] = order.sketchUrls;
  if (!url) return <IconTile icon="shirt-outline" size={size} />;
  return <SketchImage url={url} style={{ width: size, height: size, borderRadius: size * 0.3 }} />;
}
