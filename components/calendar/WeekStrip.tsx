import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Flex';
import { useTheme } from '@/contexts/ThemeContext';
import { radius } from '@/theme/tokens';
import { isAppointmentActive } from '@/utils/appointments';

import { DAY_ROW_STYLE, DayButton } from './DayButton';
import type { CalendarDay } from './useCalendarWeek';

const MAX_DOT_COUNT = 3;
const DOT_SIZE = 4;

interface WeekStripProps {
  days: readonly CalendarDay[];
  selectedDate: string;
  onSelect(date: string): void;
}

export function WeekStrip({ days, selectedDate, onSelect }: WeekStripProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row role="radiogroup" aria-label="Day of the week" gap="none" style={styles.strip}>
      {days.map((day) => {
        const isSelected = day.date === selectedDate;
        const backgroundColor = isSelected ? colors.onBrand : colors.brand;
        return (
          <DayButton key={day.date} day={day} isSelected={isSelected} onPress={() => onSelect(day.date)}>
            <View style={styles.dots}>
              {day.appointments
                .filter(isAppointmentActive)
                .slice(0, MAX_DOT_COUNT)
                .map(({ id }) => (
                  <View key={id} style={[styles.dot, { backgroundColor }]} />
                ))}
            </View>
          </DayButton>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { ...DAY_ROW_STYLE, marginVertical: -4 },
  dots: { flexDirection: 'row', gap: 2, height: DOT_SIZE, marginTop: 2 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.pill },
});
