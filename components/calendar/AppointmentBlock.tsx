import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { APPOINTMENT_STATUSES, APPOINTMENT_TYPES } from '@/constants/labels';
import { useTheme } from '@/contexts/ThemeContext';
import { useRecord } from '@/hooks/useRecord';
import { useAppSelector } from '@/hooks/useStore';
import { selectClientName } from '@/store/selectors/clients';
import { selectSyncStatus } from '@/store/selectors/queue';
import { spacing, typography } from '@/theme/tokens';
import { formatClockTime, formatTimeRange } from '@/utils/appointments';
import { type Block, getBlockFrame } from '@/utils/calendarLayout';
import { joinParts } from '@/utils/text';

const SYNC_LABELS = { pending: 'Pending sync', failed: 'Not saved' };
/** Two lines at this scale fit the shortest block. */
const MAX_TEXT_SCALE = 1.1;
const VERTICAL_PADDING = 2;

export function AppointmentBlock({ block, staffName }: { block: Block; staffName: string }): ReactElement {
  const { appointment, height } = block;
  const { id, status } = appointment;
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const clientName = useAppSelector((state) => selectClientName(state, appointment.clientId));
  const syncStatus = useAppSelector((state) => selectSyncStatus(state, id));
  const order = useRecord('orders', appointment.orderId);

  const type = APPOINTMENT_TYPES[appointment.type];
  const stateLabel = syncStatus
    ? SYNC_LABELS[syncStatus]
    : status !== 'scheduled' && APPOINTMENT_STATUSES[status].label;
  const tone = syncStatus === 'failed' ? 'danger' : status === 'scheduled' ? type.tone : 'neutral';
  const details = [stateLabel, joinParts(type.label, formatClockTime(appointment.start)), order?.garmentType];
  const lineHeight = typography.label.lineHeight * Math.min(fontScale, MAX_TEXT_SCALE);
  const detailLineCount = Math.max(Math.floor((height - 2 * VERTICAL_PADDING) / lineHeight) - 1, 1);
  const label = [clientName, type.label, formatTimeRange(appointment), `with ${staffName}`, stateLabel];

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => router.push(`/appointments/${id}`)}
      style={[styles.target, getBlockFrame(block)]}
    >
      <View style={[styles.block, { backgroundColor: colors.tints[tone], borderLeftColor: colors[tone] }]}>
        <Text
          variant="label"
          tone={tone === 'neutral' ? tone : undefined}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={status === 'cancelled' && styles.cancelled}
        >
          {clientName}
        </Text>
        {details
          .filter(Boolean)
          .slice(0, detailLineCount)
          .map((detail, index) => (
            <Text key={index} variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
              {detail}
            </Text>
          ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', zIndex: 1, paddingHorizontal: 2, paddingVertical: 1 },
  block: {
    flex: 1,
    paddingLeft: 6,
    paddingRight: spacing.xs,
    paddingVertical: VERTICAL_PADDING,
    borderLeftWidth: 3,
    borderRadius: spacing.sm,
    overflow: 'hidden',
  },
  cancelled: { textDecorationLine: 'line-through' },
});
