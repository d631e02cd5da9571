import { act, renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/layout/AppProviders';
import { FakePushSender } from '@/dev/FakePushSender';
import { clearToast } from '@/services/toasts';

import { API_URL, createSignedInPhone, type Phone, type PhoneOptions } from './createPhone';

/** Renders the real routes at `url` on `phone`, which may be signed in or not. */
export async function renderPhone(phone: Phone, url: string) {
  // A toast of the previous test would resume in this one.
  clearToast();
  const pushSender = new FakePushSender();
  const services = { apiUrl: API_URL, apiClient: phone.apiClient, device: phone.device, pushSender };
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders services={services} store={phone.store}>
        {children}
      </AppProviders>
    ),
  });
  await act(async () => jest.advanceTimersByTimeAsync(0));
  return { ...phone, pushSender };
}

/** Signs in, syncs `options.records` and renders the real routes at `url`. Jest's timers are fake afterwards. */
export async function renderApp(url: string, options: PhoneOptions = {}) {
  return renderPhone(await createSignedInPhone(options), url);
}
