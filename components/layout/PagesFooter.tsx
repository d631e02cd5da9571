import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Flex';
import { Spinner } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { Pages } from '@/hooks/usePages';
import { spacing } from '@/theme/tokens';
import { describeFailure } from '@/utils/failures';

/** The end of a list whose older rows come from the server: a spinner, a failure with Retry, or "Show older". */
export function PagesFooter({ pages }: { pages: Pages<unknown> }): ReactElement | null {
  if (pages.isLoading) return <Spinner />;
  if (!pages.failure && !pages.hasMore) return null;
  return (
    <Column align="center" gap="sm" style={styles.footer}>
      {pages.failure && (
        <Text variant="caption" tone="secondary" align="center">
          {pages.failure.status === 0 ? 'Connect to see older records.' : describeFailure(pages.failure)}
        </Text>
      )}
      <TextButton label={pages.failure ? 'Retry' : 'Show older'} onPress={pages.loadMore} />
    </Column>
  );
}

const styles = StyleSheet.create({ footer: { padding: spacing.lg } });
