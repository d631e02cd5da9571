import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { type Colors, radius, sizes, spacing } from '@/theme/tokens';

import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  error?: string;
  /** A doubt about the value that does not block saving. */
  warning?: string;
  hint?: string;
  /** Shares the width of a row with its siblings. */
  fill?: boolean;
}

/** The label above an input and the message under it. */
export function FieldFrame({
  label,
  hideLabel,
  error,
  warning,
  hint,
  fill,
  children,
  ref,
}: FieldFrameProps & { children: ReactNode; ref?: Ref<View> }): ReactElement {
  const message = error ?? warning ?? hint;
  return (
    <View ref={ref} collapsable={false} style={[styles.frame, fill && styles.fill]}>
      {!hideLabel && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      {children}
      {message ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          tone={error ? 'danger' : warning ? 'warning' : 'secondary'}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}

/** The filled box that text inputs and pickers share. */
export function buildInputBoxStyle(colors: Colors, state: { hasError?: boolean; isFocused?: boolean }): ViewStyle[] {
  const borderColor = state.hasError ? colors.danger : state.isFocused ? colors.brand : colors.border;
  return [styles.box, { backgroundColor: colors.input, borderColor }];
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  fill: { flex: 1, alignSelf: 'flex-start' },
  box: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
