import type { ReactElement, ReactNode } from 'react';
import { useEffect } from 'react';
import { Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/contexts/ThemeContext';
import { radius, spacing } from '@/theme/tokens';

import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { ScreenModal } from './ScreenModal';
import { Text } from './Text';

export { runAfterSheetCloses } from './ScreenModal';

export interface SheetFrameProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Handles Android's back button. It defaults to `onClose`. */
  onBack?(): void;
  children: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Takes the full height, for content that is a virtualized list. */
  isTall?: boolean;
}

const ENTRY_OFFSET = 80;

/** The modal panel behind `Sheet` and the confirmation dialog. `overlay` is laid out over the whole window. */
export function SheetFrame({
  title,
  subtitle,
  onClose,
  onBack = onClose,
  children,
  footer,
  isTall,
  overlay,
}: SheetFrameProps & { overlay?: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // withTiming jumps to the end when the system asks for reduced motion.
  const offset = useSharedValue(ENTRY_OFFSET);
  useEffect(() => offset.set(withTiming(0, { duration: 160 })), [offset]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <ScreenModal aria-label={title} transparent onRequestClose={onBack}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.xxl }]}
      >
        <Animated.View style={[styles.panel, isTall && styles.tallPanel, { paddingBottom: insets.bottom }, slideStyle]}>
          <View style={styles.handle} />
          <Row style={styles.header}>
            <Column fill gap="none">
              <Text role="heading" variant="title">
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" tone="secondary" numberOfLines={2}>
                  {subtitle}
                </Text>
              ) : null}
            </Column>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          {children}
          {footer ? (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
      {overlay}
    </ScreenModal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  tallPanel: { flexGrow: 1 },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    marginTop: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.md, paddingVertical: spacing.sm },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.lg },
}));
