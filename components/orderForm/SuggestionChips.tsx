import type { ReactElement } from 'react';

import { Chip, ChipScroller } from '@/components/ui/Chips';
import { Row } from '@/components/ui/Flex';
import { formatRupees } from '@/utils/numbers';
import type { EditedLine } from '@/utils/orderLines';
import { joinParts } from '@/utils/text';

const MAX_SUGGESTION_COUNT = 8;

interface SuggestionChipsProps {
  suggestions: readonly EditedLine[];
  onSelect(line: EditedLine): void;
}

/** Services from the boutique's earlier orders, each with its last price. */
export function SuggestionChips({ suggestions, onSelect }: SuggestionChipsProps): ReactElement | null {
  if (suggestions.length === 0) return null;
  return (
    <ChipScroller>
      <Row gap="sm">
        {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((line) => (
          <Chip
            key={line.description}
            label={joinParts(line.description, formatRupees(line.unitPrice))}
            onPress={() => onSelect(line)}
          />
        ))}
      </Row>
    </ChipScroller>
  );
}
