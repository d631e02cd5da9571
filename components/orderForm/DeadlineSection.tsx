import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { usePickedField } from '@/components/forms/usePickedField';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Row } from '@/components/ui/Flex';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook, useTheme } from '@/contexts/ThemeContext';
import { useToday } from '@/hooks/useClock';
import { useAppSelector } from '@/hooks/useStore';
import { selectDueCounts } from '@/store/selectors/orderForm';
import { radius, spacing } from '@/theme/tokens';
import { countDaysBetween, formatDate, formatDueDate } from '@/utils/dates';
import { formatDueCount, listQuickDeadlines } from '@/utils/deadlines';
import { joinParts } from '@/utils/text';

import { DeadlineSheet } from './DeadlineSheet';
import type { OrderForm, OrderFormInput } from './orderSchema';

const MAX_WEEKDAY_DAY_COUNT = 27;

/** Returns "Sat 16" within four weeks, where the day number is unambiguous, and "20 Feb" otherwise. */
function formatTileDate(date: string, today: string): string {
  const isNear = date >= today && countDaysBetween(today, date) <= MAX_WEEKDAY_DAY_COUNT;
  return isNear ? `${formatDate(date, 'weekdayName')} ${formatDate(date, 'dayNumber')}` : formatDate(date, 'short');
}

function describeDeadline(deadline: string, today: string): string {
  const dayCount = countDaysBetween(today, deadline);
  return joinParts(formatDate(deadline, 'long'), dayCount > 1 ? `in ${dayCount} days` : formatDueDate(deadline, today));
}

export function DeadlineSection({
  control,
  orderId,
}: {
  control: OrderForm['control'];
  orderId: string;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const today = useToday();
  const dueCounts = useAppSelector((state) => selectDueCounts(state, orderId));
  const { value, onChange, error, ref } = usePickedField<OrderFormInput, string>({ control, name: 'deadline' });
  const [isPicking, setIsPicking] = useState(false);
  const openPicker = () => {
    Keyboard.dismiss();
    setIsPicking(true);
  };

  function renderTile(date: string): ReactElement {
    const isSelected = date === value;
    const dueText = formatDueCount(dueCounts.get(date) ?? 0);
    const textProps = { color: isSelected ? colors.onBrand : colors.brand, maxFontSizeMultiplier: 1.2 };
    return (
      <Touchable
        key={date}
        role="radio"
        aria-label={`${formatDate(date)}, ${dueText}`}
        aria-checked={isSelected}
        onPress={() => onChange(date)}
        style={[styles.tile, isSelected && styles.selectedTile]}
      >
        <Text variant="label" {...textProps}>
          {formatTileDate(date, today)}
        </Text>
        <Text variant="caption" {...textProps}>
          {dueText}
        </Text>
      </Touchable>
    );
  }

  return (
    <>
      <SectionTitle title="Deadline" action={{ label: 'Pick a date', onPress: openPicker }} />
      <FieldFrame ref={ref} hideLabel label="Deadline" error={error} hint={value && describeDeadline(value, today)}>
        <Row role="radiogroup" aria-label="Deadline" gap="sm">
          {listQuickDeadlines(today, value).map(renderTile)}
        </Row>
      </FieldFrame>
      {isPicking && (
        <DeadlineSheet
          value={value}
          dueCounts={dueCounts}
          onSelect={(date) => {
            setIsPicking(false);
            onChange(date);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flex: 1,
    minHeight: 58,
    paddingVertical: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.control,
    backgroundColor: colors.input,
  },
  selectedTile: { backgroundColor: colors.brand },
}));
