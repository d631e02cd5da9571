import {
  createContext,
  type ReactElement,
  type ReactNode,
  type RefObject,
  use,
  useCallback,
  useEffect,
  useMemo,
  useRef,
} from 'react';
import { Platform, type ScrollViewProps, StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardEvents,
} from 'react-native-keyboard-controller';

import { spacing } from '@/theme/tokens';

type RevealView = (view: View) => void;

const ScrollAreaContext = createContext<{ revealView: RevealView; isResizedByKeyboard: boolean } | null>(null);

/** Returns the function that scrolls a view of the surrounding `ScrollArea` into sight. */
export function useRevealView(): RevealView | undefined {
  return use(ScrollAreaContext)?.revealView;
}

/** Returns a ref for a field's frame. iOS does not scroll to the focused field when the keyboard shrinks a sheet. */
export function useRevealOnKeyboard(isFocused: boolean): RefObject<View | null> {
  const frameRef = useRef<View>(null);
  const area = use(ScrollAreaContext);
  useEffect(() => {
    if (Platform.OS !== 'ios' || !isFocused || !area?.isResizedByKeyboard) return undefined;
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (frameRef.current) area.revealView(frameRef.current);
    });
    return () => subscription.remove();
  }, [area, isFocused]);
  return frameRef;
}

/** Keeps the fields of a sheet that has no `ScrollArea` from scrolling the one behind it. */
export function ScrollAreaBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ScrollAreaContext value={null}>{children}</ScrollAreaContext>;
}

interface ScrollAreaProps extends Pick<ScrollViewProps, 'refreshControl' | 'style'> {
  children: ReactNode;
  /** The height of what is pinned above the keyboard. Null if a parent already avoids the keyboard. */
  keyboardOffset: number | null;
  paddingTop?: number;
  paddingBottom?: number;
}

/** The padded, scrolling body of a screen or sheet. It keeps the focused field above the keyboard. */
export function ScrollArea({
  children,
  keyboardOffset,
  paddingTop = 14,
  paddingBottom = spacing.xxl,
  ...props
}: ScrollAreaProps): ReactElement {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const revealView = useCallback<RevealView>((view) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(top - spacing.xxxl, 0) }),
    );
  }, []);
  const isResizedByKeyboard = keyboardOffset === null;
  const area = useMemo(() => ({ revealView, isResizedByKeyboard }), [revealView, isResizedByKeyboard]);

  return (
    <KeyboardAwareScrollView
      {...props}
      ref={scrollViewRef}
      enabled={!isResizedByKeyboard}
      bottomOffset={(keyboardOffset ?? 0) + spacing.xxxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, { paddingTop, paddingBottom }]}>
        <ScrollAreaContext value={area}>{children}</ScrollAreaContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, gap: spacing.md },
});
