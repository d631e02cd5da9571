import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { APPOINTMENT_TYPES } from '@/constants/labels';
import { createStylesHook, useTheme } from '@/contexts/ThemeContext';
import { radius, spacing } from '@/theme/tokens';
import { getMidnightMs, HOUR_MS, isAppointmentActive } from '@/utils/appointments';
import { findHourRange, formatHour, getBlockFrame, layOutBlocks } from '@/utils/calendarLayout';
import { type Instant, toEpochMs } from '@/utils/dates';

import { DAY_ROW_STYLE, DayButton } from './DayButton';
import type { CalendarDay } from './useCalendarWeek';

const TRACK_HEIGHT = 130;
const MIN_BAR_HEIGHT = 2;

interface WeekOverviewProps {
  days: readonly CalendarDay[];
  onSelect(date: string): void;
}

/** The week at a glance: each day is a track from morning to evening, with a bar for each appointment. */
export function WeekOverview({ days, onSelect }: WeekOverviewProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const hourRange = findHourRange(days);
  return (
    <Column gap="sm">
      <Row gap="none" style={DAY_ROW_STYLE}>
        {days.map((day) => (
          <DayButton key={day.date} day={day} onPress={() => onSelect(day.date)}>
            <DayTrack day={day} {...hourRange} />
          </DayButton>
        ))}
      </Row>
      <Row wrap gap="sm" justify="space-between">
        <Row gap="sm">
          {Object.values(APPOINTMENT_TYPES).map(({ label, tone }) => (
            <Row key={label} gap="xs">
              <View style={[styles.swatch, { backgroundColor: colors[tone] }]} />
              <Text variant="caption" tone="secondary">
                {label}
              </Text>
            </Row>
          ))}
        </Row>
        <Text variant="caption" tone="secondary">
          {`${formatHour(hourRange.startHour)} to ${formatHour(hourRange.endHour)}`}
        </Text>
      </Row>
    </Column>
  );
}

function DayTrack({ day, startHour, endHour }: { day: CalendarDay; startHour: number; endHour: number }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const appointments = day.appointments.filter(isAppointmentActive);
  const trackStartMs = getMidnightMs(day.date) + startHour * HOUR_MS;
  const getOffset = (instant: Instant) =>
    (TRACK_HEIGHT * (toEpochMs(instant) - trackStartMs)) / ((endHour - startHour) * HOUR_MS);

  return (
    <View style={styles.track}>
      {layOutBlocks(appointments, getOffset, MIN_BAR_HEIGHT).map((block) => {
        const { id, type } = block.appointment;
        const backgroundColor = colors[APPOINTMENT_TYPES[type].tone];
        return <View key={id} style={[styles.bar, getBlockFrame(block), { backgroundColor }]} />;
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    alignSelf: 'stretch',
    height: TRACK_HEIGHT,
    marginHorizontal: 6,
    marginTop: spacing.xs,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  bar: { position: 'absolute', borderRadius: 2 },
  swatch: { width: 8, height: 8, borderRadius: radius.pill },
}));
