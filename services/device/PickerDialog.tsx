import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, useColorScheme, View } from 'react-native';

import { radius, sizes, spacing, themes, typography } from '@/theme/tokens';

interface PickerDialogProps {
  title: string;
  children: ReactNode;
  onConfirm(): void;
  onDismiss(): void;
}

/** Frames an inline picker. Rendered inside another Modal's children, it opens above that Modal. */
export function PickerDialog({ title, children, onConfirm, onDismiss }: PickerDialogProps) {
  const colors = themes[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const actions = [
    { label: 'Cancel', color: colors.textSecondary, onPress: onDismiss },
    { label: 'Done', color: colors.brand, onPress: onConfirm },
  ];

  return (
    <Modal transparent onRequestClose={onDismiss}>
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <View accessibilityViewIsModal style={[styles.panel, { backgroundColor: colors.surface }]}>
          <Text role="heading" style={[styles.title, { color: colors.text }]}>
            {title}
          </Text>
          <ScrollView alwaysBounceVertical={false}>{children}</ScrollView>
          <View style={styles.actions}>
            {actions.map(({ label, color, onPress }) => (
              <Pressable
                key={label}
                role="button"
                onPress={onPress}
                style={({ pressed }) => [styles.button, pressed && styles.pressed]}
              >
                <Text style={[typography.strong, { color }]}>{label}</Text>
              </Pressable>
            ))}
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.md },
  panel: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '85%',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.hero,
  },
  title: { ...typography.heading, padding: spacing.sm },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
  button: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.xl },
  pressed: { opacity: 0.6 },
});
