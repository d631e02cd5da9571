import { type ReactElement, type ReactNode, useState } from 'react';

import { filterByQuery } from '@/utils/search';

import type { Option } from './Chips';
import { Column } from './Flex';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { SearchSheet } from './SearchSheet';
import { Sheet } from './Sheet';

const MAX_UNSEARCHED_OPTION_COUNT = 10;

export interface SheetOption<Value> extends Option<Value> {
  description?: string;
  leading?: ReactNode;
}

/** The first option of a filter by team member. */
export const EVERYONE_OPTION = { value: null, label: 'Everyone', leading: <IconTile icon="people-outline" /> };

interface OptionSheetProps<Value> {
  title: string;
  options: readonly SheetOption<Value>[];
  value: Value | undefined;
  onSelect(value: Value): void;
  onClose(): void;
}

/** Picks one option and closes. A long list gets a search field. */
export function OptionSheet<Value extends string | number | null>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const [query, setQuery] = useState('');
  const renderOption = (option: SheetOption<Value>) => (
    <ListRow
      key={String(option.value)}
      leading={option.leading}
      title={option.label}
      subtitle={option.description}
      subtitleLineCount={2}
      trailing={option.value === value ? <Icon name="checkmark-circle" tone="brand" size={22} /> : null}
      onPress={() => {
        onClose();
        onSelect(option.value);
      }}
    />
  );

  if (options.length <= MAX_UNSEARCHED_OPTION_COUNT) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Column gap="none">{options.map(renderOption)}</Column>
      </Sheet>
    );
  }
  return (
    <SearchSheet
      title={title}
      searchLabel="Search"
      query={query}
      onQueryChange={setQuery}
      rows={filterByQuery(options, query, (option) => `${option.label} ${option.description ?? ''}`)}
      getKey={(option) => String(option.value)}
      renderRow={renderOption}
      onClose={onClose}
    />
  );
}
