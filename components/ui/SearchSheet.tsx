import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Divider } from './Card';
import { NoMatchesState } from './MessageState';
import { RecyclingList } from './RecyclingList';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Spinner } from './Skeleton';

interface SearchSheetProps<Row> {
  title: string;
  searchLabel: string;
  query: string;
  onQueryChange(query: string): void;
  /** The rows that match `query`. */
  rows: readonly Row[];
  getKey(row: Row): string;
  renderRow(row: Row): ReactElement;
  /** Shown instead of "No matches" when there are no rows and no query. */
  empty?: ReactElement;
  /** More rows are on their way, so an empty list is not yet a result. */
  isLoading?: boolean;
  footer?: ReactNode;
  /** Sheets that open over this one. */
  children?: ReactNode;
  onClose(): void;
}

/** A sheet for picking one row of a long list. */
export function SearchSheet<Row>({
  title,
  searchLabel,
  query,
  onQueryChange,
  rows,
  getKey,
  renderRow,
  empty,
  isLoading,
  footer,
  children,
  onClose,
}: SearchSheetProps<Row>): ReactElement {
  return (
    <Sheet isTall title={title} footer={footer} onClose={onClose}>
      <View style={styles.padded}>
        <SearchField label={searchLabel} value={query} onChangeText={onQueryChange} />
      </View>
      <RecyclingList
        data={rows}
        keyExtractor={getKey}
        renderItem={({ item }) => renderRow(item)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          isLoading ? (
            <Spinner />
          ) : (
            (!query && empty) || <NoMatchesState message="Check the spelling, or try fewer letters." />
          )
        }
        contentContainerStyle={styles.padded}
      />
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ padded: { paddingHorizontal: spacing.lg } });
