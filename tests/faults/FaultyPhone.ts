import { type AxiosAdapter, AxiosError } from 'axios';

import { createTransport } from '@/services/transport';
import type { AppStore } from '@/store';
import { restoreSession } from '@/store/session/lifecycle';
import { wireStore } from '@/store/wiring';

import { createFakeDevice } from '../fakeDevice';
import type { Random } from './random';
import { sendOverHttp } from './server';

export const FAULTS = ['lostRequest', 'lostResponse', 'expiredToken', 'captivePortal', 'restart'] as const;
type Fault = (typeof FAULTS)[number];

/** The app's real store and queue, on a network that injects a fault into a share of the requests. */
export class FaultyPhone {
  readonly device = createFakeDevice();
  readonly injectedFaults: Fault[] = [];
  faultRate = 0;
  store: AppStore;
  private killSignal = createSignal();

  constructor(
    private readonly apiUrl: string,
    private readonly random: Random,
  ) {
    this.store = this.createStore();
  }

  /** Runs `task`. If the app is killed before it ends, restarts the app from the device's storage instead. */
  async runTask(task: (store: AppStore) => Promise<unknown>): Promise<void> {
    await Promise.race([task(this.store), this.killSignal.promise]);
    if (this.killSignal.isSet) await this.restart();
  }

  async restart(): Promise<void> {
    this.killSignal.set();
    this.killSignal = createSignal();
    this.store = this.createStore();
    await this.store.dispatch(restoreSession());
  }

  private createStore(): AppStore {
    const { killSignal } = this;
    const adapter: AxiosAdapter = async (config) => {
      const fault = this.random.nextFraction() < this.faultRate ? this.random.pick(FAULTS) : undefined;
      if (fault) this.injectedFaults.push(fault);
      if (fault === 'lostRequest') throw new AxiosError('request lost');
      if (fault === 'captivePortal') {
        return { status: 200, statusText: '', headers: { 'content-type': 'text/html' }, data: '<html></html>', config };
      }
      if (fault === 'expiredToken') config.headers.Authorization = 'Bearer expired';

      const response = killSignal.isSet ? undefined : await sendOverHttp(config);
      if (fault === 'lostResponse') throw new AxiosError('response lost');
      if (fault === 'restart') killSignal.set();
      // A killed app never sees the response.
      return response && !killSignal.isSet ? response : new Promise(() => {});
    };
    const transport = createTransport(this.apiUrl, adapter);
    return wireStore({ transport, device: this.device, onPermissionDenied: jest.fn() }).store;
  }
}

function createSignal() {
  let resolvePromise = () => {};
  const signal = {
    isSet: false,
    promise: new Promise<void>((resolve) => (resolvePromise = resolve)),
    set() {
      signal.isSet = true;
      resolvePromise();
    },
  };
  return signal;
}
