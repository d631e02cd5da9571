import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook } from '@/contexts/ThemeContext';
import { radius, sizes, spacing } from '@/theme/tokens';
import { formatCount } from '@/utils/numbers';

import { useManualReminders } from './useManualReminders';

/** Links to "Reminders to send". It renders nothing when none are due. */
export function RemindersNotice(): ReactElement | null {
  const styles = useStyles();
  const reminderCount = useManualReminders().length;
  if (reminderCount === 0) return null;
  return (
    <Touchable onPress={() => router.push('/reminders')} style={styles.notice}>
      <Icon name="logo-whatsapp" tone="success" size={19} />
      <Text variant="label" tone="success" style={styles.label}>
        {`${formatCount(reminderCount, 'reminder')} to send`}
      </Text>
      <Icon name="chevron-forward" tone="success" size={18} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.tints.success,
  },
  label: { flex: 1 },
}));
