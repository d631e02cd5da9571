import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Flex';
import { Touchable } from '@/components/ui/Touchable';
import { radius } from '@/theme/tokens';

import { SketchImage } from './SketchImage';
import { SketchViewer } from './SketchViewer';

export const SKETCH_TILE_SIZE = 72;

interface SketchGalleryProps {
  urls: readonly string[];
  /** Lets the viewer remove a sketch. */
  onRemove?(url: string): void;
  /** Tiles that follow the thumbnails. */
  children?: ReactNode;
}

/** Thumbnails that open the full-screen viewer. */
export function SketchGallery({ urls, onRemove, children }: SketchGalleryProps): ReactElement {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const removeSketch = (url: string) => {
    setOpenIndex(null);
    onRemove?.(url);
  };
  return (
    <Row wrap gap="sm">
      {urls.map((url, index) => (
        <Touchable key={url} aria-label={`Sketch ${index + 1} of ${urls.length}`} onPress={() => setOpenIndex(index)}>
          <SketchImage url={url} style={styles.thumbnail} />
        </Touchable>
      ))}
      {children}
      {openIndex !== null && (
        <SketchViewer
          urls={urls}
          initialIndex={openIndex}
          onRemove={onRemove && removeSketch}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: SKETCH_TILE_SIZE, height: SKETCH_TILE_SIZE, borderRadius: radius.control },
});
