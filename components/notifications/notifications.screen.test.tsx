import { act, screen, waitFor } from '@testing-library/react-native';

import { synchronize } from '@/store/sync/synchronize';
import { createPhone, type Phone } from '@/tests/createPhone';
import { pressControl } from '@/tests/interactions';
import { buildClient, buildIdentifiers, buildMember, buildOrder } from '@/tests/records';
import { renderApp, renderPhone } from '@/tests/renderApp';
import { buildErrorResponse } from '@/tests/stubApi';
import type { Notification } from '@/types';

const client = buildClient();
const tailor = buildMember('tailor', { name: 'Imran Shaikh' });
const order = buildOrder(client, { sketchUrls: ['/sketches/1'] });
const records = { clients: [client], orders: [order] };

function buildNotification(title: string): Notification {
  const data = { orderId: order.id };
  return { ...buildIdentifiers(), senderId: tailor.id, title, body: 'Shared with you', data, readAt: null };
}

async function deliverNotification({ api, store }: Phone, notification: Notification) {
  api.addChange({ notifications: [notification] });
  await act(() => store.dispatch(synchronize()));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

function listPresentedTitles({ device }: Phone) {
  return device.notifications.present.mock.calls.map(([message]) => message.title);
}

describe('device notifications', () => {
  test('presents a new message but not those of the first sync', async () => {
    const phone = await renderApp('/inbox', { member: tailor, records: { notifications: [buildNotification('Old')] } });
    expect(phone.device.notifications.requestPermission).not.toHaveBeenCalled();

    await deliverNotification(phone, buildNotification('New'));

    expect(listPresentedTitles(phone)).toEqual(['New']);
  });

  test('presents after a restart only the message that arrived meanwhile', async () => {
    const firstMessage = buildNotification('First');
    const phone = await renderApp('/inbox', { member: tailor });
    await deliverNotification(phone, firstMessage);
    screen.unmount();

    const restartedPhone = createPhone({ member: tailor, device: phone.device });
    // The stored cursor is past the first change, so the new stub's log repeats it.
    restartedPhone.api.addChange({ notifications: [firstMessage] });
    restartedPhone.api.addChange({ notifications: [buildNotification('Second')] });
    await renderPhone(restartedPhone, '/inbox');

    await waitFor(() => expect(listPresentedTitles(phone)).toEqual(['First', 'Second']));
  });

  test('lists the message in the inbox when permission is denied', async () => {
    const phone = await renderApp('/inbox', { member: tailor });
    phone.device.notifications.requestPermission.mockResolvedValue(false);

    await deliverNotification(phone, buildNotification('Blouse · #142'));

    expect(screen.getByText('Blouse · #142')).toBeVisible();
    expect(listPresentedTitles(phone)).toEqual([]);
  });

  test('opens the order and marks the message read on a tap', async () => {
    const message = buildNotification('Blouse · #142');
    const { api, device } = await renderApp('/', { member: tailor, records: { ...records, notifications: [message] } });

    await act(async () => device.tapNotification({ orderId: order.id, notificationId: message.id }));

    expect(screen).toHavePathname(`/orders/${order.id}`);
    await waitFor(() =>
      expect(api.listWrites()).toEqual([{ route: `POST /notifications/${message.id}/read`, body: {} }]),
    );
  });
});

describe('share with tailor', () => {
  async function openShareSheet(sketchUrls = order.sketchUrls) {
    const phone = await renderApp(`/orders/${order.id}`, {
      records: { ...records, orders: [{ ...order, sketchUrls }], members: [tailor] },
    });
    phone.api.setResponse('GET /sketches/1', { data: new Uint8Array([1, 2]).buffer, contentType: 'image/jpeg' });
    await pressControl('button', 'Share with tailor');
    return phone;
  }
  const message = 'Blouse · #142\nDue Wed, 14 Jan';

  test('shares the text and sketch, and sends the push to the tailor', async () => {
    const { device, pushSender } = await openShareSheet();

    await pressControl('button', 'Share');

    await waitFor(() =>
      expect(device.sharing.shareText).toHaveBeenCalledWith({ message, jpegBytes: new Uint8Array([1, 2]) }),
    );
    expect(pushSender.messages).toEqual([
      {
        userId: tailor.userId,
        title: 'Blouse · #142',
        body: 'Meera shared this order with you. It’s due Wed, 14 Jan.',
        data: { orderId: order.id },
      },
    ]);
  });

  test('reports a failed push and still shares', async () => {
    const { device, pushSender } = await openShareSheet();
    const error = new Error('push delivery failed');
    jest.spyOn(pushSender, 'send').mockRejectedValue(error);

    await pressControl('button', 'Share');

    await waitFor(() => expect(device.sharing.shareText).toHaveBeenCalledTimes(1));
    expect(device.crashReporter.captureError).toHaveBeenCalledWith(error);
  });

  test('does not request a sketch that is still on the phone from the server', async () => {
    const { api, device } = await openShareSheet(['file:///queued.jpg']);

    await pressControl('button', 'Share');

    await waitFor(() => expect(device.sharing.shareText).toHaveBeenCalledTimes(1));
    expect(api.requests.map(({ route }) => route)).not.toContain('GET file:///queued.jpg');
  });

  test('shares the text alone when the sketch request fails', async () => {
    const { api, device } = await openShareSheet();
    api.setResponse('GET /sketches/1', buildErrorResponse(404, 'not_found'));

    await pressControl('button', 'Share');

    await waitFor(() => expect(device.sharing.shareText).toHaveBeenCalledWith({ message, jpegBytes: undefined }));
  });
});
