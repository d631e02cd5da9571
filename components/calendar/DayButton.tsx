import type { ReactElement, ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook, useTheme } from '@/contexts/ThemeContext';
import { useToday } from '@/hooks/useClock';
import { radius } from '@/theme/tokens';
import { isAppointmentActive } from '@/utils/appointments';
import { formatDate } from '@/utils/dates';
import { formatCount } from '@/utils/numbers';

import type { CalendarDay } from './useCalendarWeek';

/** Widens a row of seven days, so that each is 44 points wide on a 320-point screen. */
export const DAY_ROW_STYLE = { marginHorizontal: -10 };

interface DayButtonProps {
  day: CalendarDay;
  /** Leave it undefined where the day is a link rather than a choice. */
  isSelected?: boolean;
  onPress(): void;
  /** Drawn under the date. */
  children: ReactNode;
}

/** One seventh of a row of weekdays. */
export function DayButton({
  day: { date, appointments },
  isSelected,
  onPress,
  children,
}: DayButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isToday = useToday() === date;
  const color = isSelected ? colors.onBrand : isToday ? colors.brand : undefined;
  const countText = formatCount(appointments.filter(isAppointmentActive).length, 'appointment');
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={`${isToday ? 'Today, ' : ''}${formatDate(date, 'long')}, ${countText}`}
      onPress={onPress}
      style={[styles.day, isToday && styles.today, isSelected && styles.selected]}
    >
      <Text variant="caption" color={color} maxFontSizeMultiplier={1.15}>
        {formatDate(date, 'weekdayName')}
      </Text>
      <Text variant="heading" color={color} maxFontSizeMultiplier={1.15}>
        {formatDate(date, 'dayNumber')}
      </Text>
      {children}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  day: { flex: 1, paddingVertical: 6, alignItems: 'center', borderRadius: radius.control },
  today: { backgroundColor: colors.tints.brand },
  selected: { backgroundColor: colors.brand },
}));
