import { createContext, type ReactElement, type ReactNode, use, useCallback, useRef } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { spacing } from '@/theme/tokens';

type RevealView = (view: View) => void;

const RevealContext = createContext<RevealView | null>(null);

/** Returns the function that scrolls a view of the surrounding `ScrollArea` into sight. */
export function useRevealView(): RevealView | null {
  return use(RevealContext);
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

  return (
    <KeyboardAwareScrollView
      {...props}
      ref={scrollViewRef}
      enabled={keyboardOffset !== null}
      bottomOffset={(keyboardOffset ?? 0) + spacing.xxxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, { paddingTop, paddingBottom }]}>
        <RevealContext value={revealView}>{children}</RevealContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, gap: spacing.md },
});
