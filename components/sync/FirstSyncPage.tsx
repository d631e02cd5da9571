import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StandalonePage } from '@/components/layout/StandalonePage';
import { Column, Row } from '@/components/ui/Flex';
import { Logo } from '@/components/ui/Logo';
import { FailureState } from '@/components/ui/MessageState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Spinner } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useTheme } from '@/contexts/ThemeContext';
import { useSignOut } from '@/hooks/useSignOut';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { buildNetworkFailure } from '@/services/apiError';
import { synchronize } from '@/store/sync/synchronize';

const DISCONNECTED_FAILURE = buildNetworkFailure('sync.isConnected is false');

/** Shown while a phone without a cache downloads the working set. */
export function FirstSyncPage(): ReactElement {
  const dispatch = useAppDispatch();
  const signOut = useSignOut();
  const { colors } = useTheme();
  const { isConnected, failure, snapshotProgress } = useAppSelector((state) => state.sync);

  if (failure || !isConnected) {
    return (
      <StandalonePage>
        <FailureState failure={failure ?? DISCONNECTED_FAILURE} onRetry={() => dispatch(synchronize())} />
        <Row justify="center">
          <TextButton label="Sign out" onPress={signOut} />
        </Row>
      </StandalonePage>
    );
  }
  return (
    <StandalonePage>
      <Column fill align="center" justify="center">
        <Logo size={80} />
        <Text role="heading" variant="title" align="center">
          Opening your boutique
        </Text>
        <Text tone="secondary" align="center">
          Saving it on this phone, so it works offline too.
        </Text>
        <View style={styles.progress}>
          {snapshotProgress === null ? (
            <Spinner />
          ) : (
            <Column gap="sm">
              <ProgressBar fraction={snapshotProgress} color={colors.brand} />
              <Text variant="caption" tone="secondary" align="center">{`${Math.round(snapshotProgress * 100)}%`}</Text>
            </Column>
          )}
        </View>
      </Column>
    </StandalonePage>
  );
}

const styles = StyleSheet.create({ progress: { width: 220, height: 56, justifyContent: 'center' } });
