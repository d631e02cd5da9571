import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/components/ui/Card';
import { FAB_CLEARANCE } from '@/components/ui/Fab';
import { Column } from '@/components/ui/Flex';
import { RecyclingList } from '@/components/ui/RecyclingList';
import { Skeleton } from '@/components/ui/Skeleton';
import type { Pages } from '@/hooks/usePages';
import { spacing } from '@/theme/tokens';

import { PagesFooter } from './PagesFooter';
import { ScreenFrame, type ScreenFrameProps, useRefreshControl } from './Screen';

interface ListScreenProps<Row> extends Omit<ScreenFrameProps, 'children'> {
  rows: readonly Row[];
  renderRow(row: Row): ReactElement;
  /** `rows` draws the rows inside one card. With `cards`, each row is its own card. */
  layout: 'rows' | 'cards';
  /** Scrolls with the list, above the rows. */
  header?: ReactNode;
  /** A `MessageState` or `NoMatchesState`. */
  empty: ReactElement;
  /** Older rows, fetched as the end of the list comes into sight. */
  pages?: Pages<unknown>;
  /** The current search and filter. The list returns to the top when it changes. */
  filterKey?: string;
  /** Sheets. */
  children?: ReactNode;
}

/** A screen around a virtualized list with pull-to-refresh. */
export function ListScreen<Row extends { id: string }>({
  rows,
  renderRow,
  layout,
  header,
  empty,
  pages,
  filterKey,
  children,
  ...frameProps
}: ListScreenProps<Row>): ReactElement {
  const listRef = useRef<FlashListRef<Row>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filterKey]);

  const renderItem = ({ item, index }: { item: Row; index: number }) =>
    layout === 'cards' ? (
      <View style={styles.card}>{renderRow(item)}</View>
    ) : (
      <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
        {renderRow(item)}
      </CardSegment>
    );

  return (
    <ScreenFrame {...frameProps}>
      <RecyclingList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.id}
        renderItem={renderItem}
        ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
        ListEmptyComponent={pages?.isLoading ? <Skeleton /> : <View style={!header && styles.empty}>{empty}</View>}
        ListFooterComponent={pages && (rows.length > 0 || !pages.isLoading) ? <PagesFooter pages={pages} /> : null}
        onEndReached={pages && !pages.failure ? pages.loadMore : undefined}
        refreshControl={useRefreshControl()}
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingHorizontal: spacing.lg,
          paddingTop: frameProps.toolbar ? 0 : 14,
          paddingBottom: frameProps.fab ? FAB_CLEARANCE : spacing.xxl,
        }}
      />
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  card: { paddingBottom: spacing.md },
  empty: { paddingTop: 72 },
});
