import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/contexts/ThemeContext';
import { useAppSelector } from '@/hooks/useStore';
import { useIsOnline } from '@/hooks/useSync';
import { spacing } from '@/theme/tokens';
import { formatCount } from '@/utils/numbers';

/** One failed sync is retried within a second, and is not worth a banner. */
const MIN_REPORTED_FAILURE_COUNT = 2;

/** Says why the screen may be out of date: the phone is offline, or the server keeps refusing to sync. */
export function OfflineBanner(): ReactElement | null {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const pendingCount = useAppSelector(
    (state) => state.queue.entries.filter((entry) => entry.status === 'pending').length,
  );
  const isSyncFailing = useAppSelector((state) => state.sync.failureCount >= MIN_REPORTED_FAILURE_COUNT);
  if (isOnline && !isSyncFailing) return null;
  const cause = isOnline ? 'The server has a problem.' : 'You’re offline.';
  return (
    <Row role="status" gap="sm" style={styles.banner}>
      <Icon name="cloud-offline-outline" tone="warning" size={17} />
      <Text variant="label" tone="warning" style={styles.text}>
        {pendingCount > 0
          ? `${cause} ${formatCount(pendingCount, 'change')} will sync later.`
          : `${cause} Showing saved data.`}
      </Text>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: { paddingHorizontal: spacing.lg, paddingVertical: 7, backgroundColor: colors.tints.warning },
  text: { flex: 1 },
}));
