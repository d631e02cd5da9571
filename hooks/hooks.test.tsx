import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Provider } from 'react-redux';

import { selectRecord } from '@/store/selectors/tables';
import { synchronize } from '@/store/sync/synchronize';
import { createSignedInPhone, type Phone } from '@/tests/createPhone';
import { buildClient, buildOrder } from '@/tests/records';

import { useOlderRecords } from './usePages';
import { useSubmit } from './useSubmit';

jest.useFakeTimers();

const flushRequests = () => act(() => jest.advanceTimersByTimeAsync(0));

async function renderOlderOrders({ store }: Phone, initialClientId: string) {
  const wrapper = ({ children }: { children: ReactNode }) => <Provider store={store}>{children}</Provider>;
  const hook = renderHook((clientId: string) => useOlderRecords('orders', { clientId }), {
    initialProps: initialClientId,
    wrapper,
  });
  await flushRequests();
  return hook;
}

test('useOlderRecords fetches its records again after a snapshot drops them', async () => {
  const order = buildOrder(buildClient());
  const phone = await createSignedInPhone();
  phone.api.setResponse('GET /orders', { data: { results: [order], next: null } });
  await renderOlderOrders(phone, order.clientId);
  jest.setSystemTime(Date.now() + 31 * 24 * 60 * 60_000);

  await act(() => phone.store.dispatch(synchronize()));
  await flushRequests();

  expect(selectRecord(phone.store.getState(), 'orders', order.id)).toEqual(order);
});

test('useOlderRecords ignores a late response after returning to the previous query', async () => {
  const phone = await createSignedInPhone();
  const { result, rerender } = await renderOlderOrders(phone, 'client-a');

  rerender('client-b');
  rerender('client-a');
  await flushRequests();

  expect(result.current.isLoading).toBe(false);
});

test('useSubmit saves once when it is called again before the first call ends', async () => {
  const save = jest.fn(async () => ({ ok: true as const }));
  const { result } = renderHook(() => useSubmit(useForm(), { save }));

  await act(() => Promise.all([result.current(), result.current()]));

  expect(save).toHaveBeenCalledTimes(1);
});
