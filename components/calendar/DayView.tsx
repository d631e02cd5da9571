import { type ReactElement, useMemo, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { BookingPrefill } from '@/components/appointments/useBookingForm';
import { useRefreshControl } from '@/components/layout/Screen';
import { FAB_CLEARANCE } from '@/components/ui/Fab';
import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/contexts/ThemeContext';
import { useNowMs } from '@/hooks/useClock';
import { radius, spacing } from '@/theme/tokens';
import { formatClockTime, getMidnightMs, HOUR_MS } from '@/utils/appointments';
import { buildTimeScale, findInitialScrollMs, formatHour, type TimeScale } from '@/utils/calendarLayout';
import { getIndiaDate } from '@/utils/dates';

import { StaffColumn, StaffHeading } from './StaffColumn';
import type { CalendarDay } from './useCalendarWeek';
import { useStaffColumns } from './useStaffColumns';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const GUTTER_WIDTH = 54;

interface DayViewProps {
  day: CalendarDay;
  /** The staff filter. */
  staffId: string | null;
  /** False while an older week is loading or could not be fetched. */
  isComplete: boolean;
  /** Undefined for a read-only calendar. */
  onBook?(prefill: BookingPrefill): void;
}

/** A day's grid. The hours and the staff names stay in sight while it scrolls. It opens at a useful hour on mount. */
export function DayView({ day, staffId, isComplete, onBook }: DayViewProps): ReactElement {
  const { date, appointments } = day;
  const styles = useStyles();
  const availableWidth = useWindowDimensions().width - GUTTER_WIDTH;
  const getOffset = useMemo(() => buildTimeScale(date, appointments), [date, appointments]);
  const columns = useStaffColumns({ day, staffId, getOffset, availableWidth });
  const getHourOffset = (hour: number) => getOffset(getMidnightMs(date) + hour * HOUR_MS);

  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const scrollToInitialHour = () => {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    const y = getOffset(findInitialScrollMs(date, appointments, Date.now()));
    scrollViewRef.current?.scrollTo({ y, animated: false });
  };

  const scrollX = useSharedValue(0);
  const trackScrollX = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));
  const headingsStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));

  return (
    <>
      <View style={styles.headingBar}>
        <View style={styles.headingClip}>
          <Animated.View style={[styles.headings, headingsStyle]}>
            {columns.map((column) => (
              <StaffHeading key={column.staffId} column={column} isComplete={isComplete} />
            ))}
          </Animated.View>
        </View>
      </View>
      {isComplete && appointments.length === 0 && (
        <Text variant="caption" tone="secondary" align="center" style={styles.emptyPrompt}>
          {onBook ? 'Nothing booked. Tap a time to book it.' : 'Nothing booked.'}
        </Text>
      )}
      <ScrollView
        ref={scrollViewRef}
        refreshControl={useRefreshControl()}
        onContentSizeChange={scrollToInitialHour}
        contentContainerStyle={styles.content}
      >
        <View>
          {HOURS.map((hour) => (
            <View key={hour} aria-hidden style={[styles.hour, { top: getHourOffset(hour) }]}>
              <Text
                variant="caption"
                tone="secondary"
                align="right"
                maxFontSizeMultiplier={1.1}
                style={styles.hourLabel}
              >
                {formatHour(hour)}
              </Text>
              <View style={styles.hourLine} />
            </View>
          ))}
          {/* Under the blocks, where it cannot look like the strikethrough of a cancelled one. */}
          <CurrentTimeLine date={date} getOffset={getOffset} />
          <Animated.ScrollView
            horizontal
            onScroll={trackScrollX}
            scrollEventThrottle={16}
            style={styles.columns}
            contentContainerStyle={{ height: getHourOffset(HOURS.length) + FAB_CLEARANCE }}
          >
            {columns.map((column) => (
              <StaffColumn key={column.staffId} {...{ column, date, getOffset, onBook }} />
            ))}
          </Animated.ScrollView>
        </View>
      </ScrollView>
    </>
  );
}

function CurrentTimeLine({ date, getOffset }: { date: string; getOffset: TimeScale }): ReactElement | null {
  const styles = useStyles();
  const nowMs = useNowMs();
  if (getIndiaDate(nowMs) !== date) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={`Now, ${formatClockTime(nowMs)}`}
      style={[styles.nowLine, { top: getOffset(nowMs) }]}
    >
      <View style={styles.nowDot} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  headingBar: { paddingLeft: GUTTER_WIDTH, borderBottomWidth: 1, borderBottomColor: colors.border },
  headingClip: { overflow: 'hidden' },
  headings: { flexDirection: 'row' },
  emptyPrompt: { padding: spacing.sm, backgroundColor: colors.input },
  content: { paddingTop: spacing.lg },
  hour: { position: 'absolute', left: 0, right: 0, flexDirection: 'row' },
  hourLabel: { width: GUTTER_WIDTH, paddingRight: spacing.sm, marginTop: -spacing.sm },
  hourLine: { flex: 1, height: 1, backgroundColor: colors.border },
  columns: { marginLeft: GUTTER_WIDTH },
  nowLine: {
    position: 'absolute',
    left: GUTTER_WIDTH,
    right: 0,
    height: 2,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
  nowDot: { top: -3, left: -4, width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.danger },
}));
