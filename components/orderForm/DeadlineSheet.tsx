import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook, useTheme } from '@/contexts/ThemeContext';
import { useToday } from '@/hooks/useClock';
import { radius, sizes } from '@/theme/tokens';
import { formatDate, shiftDate, transformDate } from '@/utils/dates';
import { formatDueCount } from '@/utils/deadlines';

const WEEK_LENGTH = 7;
/** Every month gets six rows, so that the sheet keeps its height and the arrows their position. */
const WEEK_COUNT = 6;

interface DeadlineSheetProps {
  value: string;
  dueCounts: Map<string, number>;
  onSelect(date: string): void;
  onClose(): void;
}

/** A month grid with the number of orders due on each day. */
export function DeadlineSheet({ value, dueCounts, onSelect, onClose }: DeadlineSheetProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const today = useToday();
  const [monthStart, setMonthStart] = useState(transformDate(value > today ? value : today, startOfMonth));
  const monthEnd = transformDate(monthStart, endOfMonth);
  const gridStart = transformDate(monthStart, startOfISOWeek);
  const dates = Array.from({ length: WEEK_COUNT * WEEK_LENGTH }, (_, index) => shiftDate(gridStart, index));
  const shiftMonth = (monthCount: number) =>
    setMonthStart(transformDate(monthStart, (date) => addMonths(date, monthCount)));

  function renderDay(date: string): ReactElement {
    if (date < monthStart || date > monthEnd) return <View key={date} style={styles.day} />;
    const dueCount = dueCounts.get(date) ?? 0;
    const isPast = date < today;
    const color = date === value ? colors.onBrand : undefined;
    return (
      <Touchable
        key={date}
        role="radio"
        aria-label={`${formatDate(date)}, ${formatDueCount(dueCount)}`}
        aria-checked={date === value}
        disabled={isPast}
        onPress={() => onSelect(date)}
        style={[
          styles.day,
          isPast && styles.pastDay,
          date === today && styles.today,
          date === value && styles.selectedDay,
        ]}
      >
        <Text variant="strong" color={color} maxFontSizeMultiplier={1.2}>
          {formatDate(date, 'dayNumber')}
        </Text>
        {dueCount > 0 && !isPast && (
          <Text variant="caption" tone="brand" color={color} numberOfLines={1} allowFontScaling={false}>
            {formatDueCount(dueCount)}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <Sheet title="Deadline" subtitle="With the orders already due on each day" onClose={onClose}>
      <Row gap="xs">
        <Text role="heading" aria-live="polite" variant="heading" style={styles.month}>
          {formatDate(monthStart, 'month')}
        </Text>
        {monthStart > today && <IconButton icon="chevron-back" label="Previous month" onPress={() => shiftMonth(-1)} />}
        <IconButton icon="chevron-forward" label="Next month" onPress={() => shiftMonth(1)} />
      </Row>
      <View role="radiogroup" aria-label="Day" style={styles.grid}>
        {dates.slice(0, WEEK_LENGTH).map((date) => (
          <Text
            key={`weekday ${date}`}
            aria-hidden
            variant="caption"
            tone="secondary"
            align="center"
            style={styles.weekday}
          >
            {formatDate(date, 'weekdayName')}
          </Text>
        ))}
        {dates.map(renderDay)}
      </View>
    </Sheet>
  );
}

const COLUMN_WIDTH = '14.28%';

const useStyles = createStylesHook((colors) => ({
  month: { flex: 1 },
  // The negative margin keeps a day 44 points wide on a screen of 320.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -10 },
  weekday: { width: COLUMN_WIDTH, marginBottom: 6 },
  day: {
    width: COLUMN_WIDTH,
    minHeight: sizes.control,
    alignItems: 'center',
    paddingTop: 6,
    borderRadius: radius.control,
  },
  pastDay: { opacity: 0.35 },
  today: { backgroundColor: colors.input },
  selectedDay: { backgroundColor: colors.brand },
}));
