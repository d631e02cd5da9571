import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { viewerColors } from '@/theme/tokens';

import { SketchImage } from './SketchImage';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableSketchProps {
  url: string;
  width: number;
  height: number;
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
}

/** Keeps the edges of an image of `size` at `scale` outside the viewport. */
function clampOffset(offset: number, size: number, scale: number): number {
  'worklet';
  const limit = (size * (scale - 1)) / 2;
  return Math.min(Math.max(offset, -limit), limit);
}

/** One page of the viewer: a pinch or a double tap zooms, and a drag pans while zoomed. */
export function ZoomableSketch({ url, width, height, isZoomed, onZoomChange }: ZoomableSketchProps): ReactElement {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  useEffect(() => {
    if (!isZoomed) scale.set(withTiming(1));
  }, [isZoomed, scale]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(Math.min(Math.max(scale.get() * scaleChange, 1), MAX_SCALE)))
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(({ x, y }) => {
      const isZoomingIn = scale.get() === 1;
      if (isZoomingIn) {
        offsetX.set((width / 2 - x) * (DOUBLE_TAP_SCALE - 1));
        offsetY.set((height / 2 - y) * (DOUBLE_TAP_SCALE - 1));
      }
      scale.set(withTiming(isZoomingIn ? DOUBLE_TAP_SCALE : 1));
      scheduleOnRN(onZoomChange, isZoomingIn);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)} touchAction={isZoomed ? 'none' : 'pan-x'}>
      <View collapsable={false} style={[styles.page, { width, height }]}>
        <Animated.View style={[styles.content, zoomStyle]}>
          <SketchImage url={url} contentFit="contain" style={styles.content} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden' },
  content: { flex: 1, backgroundColor: viewerColors.canvas },
});
