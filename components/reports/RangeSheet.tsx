import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import { Row } from '@/components/ui/Flex';
import { Sheet } from '@/components/ui/Sheet';
import { listOptions } from '@/constants/labels';
import { useToday } from '@/hooks/useClock';
import type { DateRange } from '@/types/reports';
import { buildRangePresets, type RangePreset } from '@/utils/reports';

/** GST's first financial year. It bounds the number of columns in the sales chart. */
const EARLIEST_DATE = '2017-04-01';

export type RangeChoice = RangePreset | DateRange;

interface RangeSheetProps {
  choice: RangeChoice;
  /** The dates that `choice` stands for. */
  range: DateRange;
  onSelect(choice: RangeChoice): void;
  onClose(): void;
}

export function RangeSheet({ choice, range, onSelect, onClose }: RangeSheetProps): ReactElement {
  const today = useToday();
  const [from, setFrom] = useState(range.from);
  const [to, setTo] = useState(range.to);
  const isReversed = from > to;
  const bounds = { minDate: EARLIEST_DATE, maxDate: today };
  const applyChoice = (nextChoice: RangeChoice) => {
    onClose();
    onSelect(nextChoice);
  };

  return (
    <Sheet
      title="Report dates"
      onClose={onClose}
      footer={<Button label="Show these dates" disabled={isReversed} onPress={() => applyChoice({ from, to })} />}
    >
      <ChipGroup<RangePreset>
        wrap
        label="Period"
        options={listOptions(buildRangePresets(today))}
        value={typeof choice === 'string' ? choice : null}
        onChange={applyChoice}
      />
      <Row>
        <DateField fill label="From" value={from} onChange={setFrom} {...bounds} />
        <DateField
          fill
          label="To"
          value={to}
          onChange={setTo}
          error={isReversed ? 'This is before the From date.' : undefined}
          {...bounds}
        />
      </Row>
    </Sheet>
  );
}
