import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { ScreenModal } from '@/components/ui/ScreenModal';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, sizes, spacing, viewerColors } from '@/theme/tokens';
import type { IconName } from '@/types/icons';

import { ZoomableSketch } from './ZoomableSketch';

interface SketchViewerProps {
  urls: readonly string[];
  initialIndex: number;
  /** Adds a Remove button. */
  onRemove?(url: string): void;
  onClose(): void;
}

/** Shows sketches full screen, one to a page. It is open while mounted. */
export function SketchViewer({ urls, initialIndex, onRemove, onClose }: SketchViewerProps): ReactElement {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<string>>(null);
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const [zoomedUrl, setZoomedUrl] = useState<string | null>(null);
  const [height, setHeight] = useState(0);
  // A bounce scrolls past either end, and a sync may remove a sketch.
  const index = Math.max(Math.min(scrolledIndex, urls.length - 1), 0);
  const currentUrl = urls[index] ?? '';

  function showPage(pageIndex: number): void {
    setZoomedUrl(null);
    listRef.current?.scrollToIndex({ index: pageIndex });
  }

  return (
    <ScreenModal aria-label="Sketches" onRequestClose={onClose}>
      <StatusBar style="light" />
      {/* On Android a modal is a separate window, which needs a gesture root of its own. */}
      <GestureHandlerRootView style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Row justify="space-between" style={styles.bar}>
          <ViewerButton icon="close" label="Close" onPress={onClose} />
          {onRemove && <ViewerButton icon="trash-outline" label="Remove sketch" onPress={() => onRemove(currentUrl)} />}
        </Row>
        <FlatList
          ref={listRef}
          horizontal
          pagingEnabled
          scrollEnabled={zoomedUrl !== currentUrl}
          showsHorizontalScrollIndicator={false}
          data={urls}
          keyExtractor={(url) => url}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, pageIndex) => ({ index: pageIndex, length: width, offset: width * pageIndex })}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          onScroll={({ nativeEvent }) => setScrolledIndex(Math.round(nativeEvent.contentOffset.x / width))}
          renderItem={({ item: url }) => (
            <ZoomableSketch
              {...{ url, width, height }}
              isZoomed={url === zoomedUrl}
              onZoomChange={(isZoomed) => setZoomedUrl(isZoomed ? url : null)}
            />
          )}
        />
        <Row justify="center" gap="xxl" style={styles.bar}>
          <ViewerButton
            icon="chevron-back"
            label="Previous sketch"
            disabled={index <= 0}
            onPress={() => showPage(index - 1)}
          />
          <Text aria-live="polite" variant="strong" color={viewerColors.text}>
            {`${index + 1} of ${urls.length}`}
          </Text>
          <ViewerButton
            icon="chevron-forward"
            label="Next sketch"
            disabled={index >= urls.length - 1}
            onPress={() => showPage(index + 1)}
          />
        </Row>
      </GestureHandlerRootView>
    </ScreenModal>
  );
}

interface ViewerButtonProps {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress(): void;
}

function ViewerButton({ icon, label, disabled, onPress }: ViewerButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabledButton]}
    >
      <Icon name={icon} size={22} color={viewerColors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: viewerColors.canvas },
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: viewerColors.control,
  },
  disabledButton: { opacity: 0.3 },
});
