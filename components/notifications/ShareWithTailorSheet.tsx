import { type ReactElement, useState } from 'react';

import { OrderThumbnail } from '@/components/sketches/OrderThumbnail';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chips';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Row } from '@/components/ui/Flex';
import { Sheet } from '@/components/ui/Sheet';
import { runAfterSheetCloses } from '@/components/ui/SheetFrame';
import { Text } from '@/components/ui/Text';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useServices } from '@/contexts/ServicesContext';
import { createStylesHook } from '@/contexts/ThemeContext';
import { useDeviceAction } from '@/hooks/useDeviceAction';
import { useMembership } from '@/hooks/useMembership';
import { useLoadedRecord } from '@/hooks/useRecord';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useIsOnline } from '@/hooks/useSync';
import { showToast } from '@/services/toasts';
import { selectAssignableMembers, selectOrderTasks } from '@/store/selectors/tasks';
import { sendRequest } from '@/store/sync/requests';
import { flushQueue } from '@/store/sync/synchronize';
import { radius, spacing } from '@/theme/tokens';
import type { Member, Order } from '@/types';
import { formatDate } from '@/utils/dates';
import { isUploadedSketch } from '@/utils/sketches';
import { buildTailorMessage, findDefaultRecipient } from '@/utils/tailorMessage';
import { formatGarmentWithNumber } from '@/utils/tasks';
import { getFirstName } from '@/utils/text';

const NO_RECIPIENT = 'none';

function describeDelivery(recipient: Member | undefined, isOnline: boolean): string {
  if (!recipient) return 'You choose the app and the person next.';
  const name = getFirstName(recipient.name);
  return isOnline ? `${name} also gets it in Taanka.` : `You’re offline, so it won’t reach ${name}’s Taanka inbox.`;
}

export function ShareWithTailorSheet({ order, onClose }: { order: Order; onClose(): void }): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { pushSender, device } = useServices();
  const runDeviceAction = useDeviceAction();
  const isOnline = useIsOnline();
  const { member } = useMembership();
  const tasks = useAppSelector((state) => selectOrderTasks(state, order.id));
  const candidates = useAppSelector(selectAssignableMembers).filter(({ id }) => id !== member.id);
  const measurementSet = useLoadedRecord('measurementSets', order.measurementSetId).record;
  const [recipientId, setRecipientId] = useState<string>(
    () => findDefaultRecipient(candidates, tasks)?.id ?? NO_RECIPIENT,
  );
  const recipient = candidates.find(({ id }) => id === recipientId);
  const message = buildTailorMessage(order, measurementSet, tasks);
  const sketchUrl = order.sketchUrls.find(isUploadedSketch);

  async function notifyRecipient(userId: string, name: string): Promise<void> {
    const title = [...formatGarmentWithNumber(order)].slice(0, MAX_NAME_LENGTH).join('');
    const body = `${getFirstName(member.name)} shared this order with you. It’s due ${formatDate(order.deadline)}.`;
    // The recipient can open the order only once its confirmation has reached the server.
    await dispatch(flushQueue());
    try {
      await pushSender.send(userId, title, body, { orderId: order.id });
      showToast('success', `Sent to ${name}’s inbox`);
    } catch (error) {
      device.crashReporter.captureError(error);
      showToast('info', `It didn’t reach ${name}’s Taanka inbox.`);
    }
  }

  async function shareOrder(): Promise<void> {
    if (recipient?.userId) void notifyRecipient(recipient.userId, getFirstName(recipient.name));
    const sketch =
      sketchUrl && isOnline ? await dispatch(sendRequest(({ orders }) => orders.getSketch(sketchUrl))) : null;
    const jpegBytes = sketch?.ok ? sketch.value : undefined;
    onClose();
    runAfterSheetCloses(() => void runDeviceAction(({ sharing }) => sharing.shareText({ message, jpegBytes })));
  }

  return (
    <Sheet
      title="Share with tailor"
      subtitle="Prices and phone numbers are left out."
      onClose={onClose}
      footer={<Button label="Share" icon="share-social-outline" onPress={shareOrder} />}
    >
      {candidates.length > 0 && (
        <FieldFrame label="Tailor" hint={describeDelivery(recipient, isOnline)}>
          <ChipGroup<string>
            wrap
            label="Tailor"
            options={[
              ...candidates.map(({ id, name }) => ({ value: id, label: name })),
              { value: NO_RECIPIENT, label: 'Someone else' },
            ]}
            value={recipientId}
            onChange={setRecipientId}
          />
        </FieldFrame>
      )}
      <FieldFrame label="Message">
        <Row align="flex-start" style={styles.preview}>
          <Text selectable style={styles.message}>
            {message}
          </Text>
          {sketchUrl && isOnline ? <OrderThumbnail order={{ sketchUrls: [sketchUrl] }} size={84} /> : null}
        </Row>
      </FieldFrame>
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  preview: { padding: spacing.md, borderRadius: radius.control, backgroundColor: colors.input },
  message: { flex: 1 },
}));
