import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/contexts/ThemeContext';
import { useAppSelector } from '@/hooks/useStore';
import { useIsOnline } from '@/hooks/useSync';
import { spacing } from '@/theme/tokens';
import { formatCount } from '@/utils/numbers';

export function OfflineBanner(): ReactElement | null {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const pendingCount = useAppSelector(
    (state) => state.queue.entries.filter((entry) => entry.status === 'pending').length,
  );
  if (isOnline) return null;
  return (
    <Row role="status" gap="sm" style={styles.banner}>
      <Icon name="cloud-offline-outline" tone="warning" size={17} />
      <Text variant="label" tone="warning" style={styles.text}>
        {pendingCount > 0
          ? `You’re offline. ${formatCount(pendingCount, 'change')} will sync later.`
          : 'You’re offline. Showing saved data.'}
      </Text>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: { paddingHorizontal: spacing.lg, paddingVertical: 7, backgroundColor: colors.tints.warning },
  text: { flex: 1 },
}));
