import { showFailureToast } from '@/services/toasts';
import { createTransport } from '@/services/transport';
import { authenticate } from '@/store/session/lifecycle';
import { synchronize } from '@/store/sync/synchronize';
import { wireStore } from '@/store/wiring';
import type { Boutique, Member, Schemas } from '@/types';

import { createFakeDevice, type FakeDevice } from './fakeDevice';
import { buildBoutique, buildMember } from './records';
import { createStubApi } from './stubApi';

export const API_URL = 'https://api.taanka.example';

export interface PhoneOptions {
  /** Defaults to an owner. */
  member?: Member;
  boutique?: Boutique;
  records?: Schemas['SyncRecords'];
  /** Pass an earlier phone's device to simulate a restart. */
  device?: FakeDevice;
}

/** Wires the real store to a fake device and a stub API. */
export function createPhone(options: PhoneOptions = {}) {
  const {
    member = buildMember('owner'),
    boutique = buildBoutique(),
    records = {},
    device = createFakeDevice(),
  } = options;
  const api = createStubApi(member, {
    ...records,
    boutiques: [boutique],
    members: [member, ...(records.members ?? [])],
  });
  const { store, apiClient } = wireStore({
    transport: createTransport(API_URL, api.adapter),
    device,
    onPermissionDenied: showFailureToast,
  });

  async function signIn() {
    await store.dispatch(
      authenticate(({ account }) => account.signIn({ email: 'member@example.com', password: 'password' })),
    );
    await store.dispatch(synchronize());
  }

  return { api, apiClient, boutique, device, member, store, signIn };
}

export async function createSignedInPhone(options: PhoneOptions = {}) {
  const phone = createPhone(options);
  await phone.signIn();
  return phone;
}

export type Phone = ReturnType<typeof createPhone>;
