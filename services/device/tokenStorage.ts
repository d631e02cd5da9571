import * as SecureStore from 'expo-secure-store';

import type { Tokens } from '@/types';

import type { TokenStorage } from '../types';

const TOKENS_KEY = 'taanka.tokens';
// A token refresh can finish after the screen locks, and a backup must not carry the session to another phone.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  async load() {
    const json = await SecureStore.getItemAsync(TOKENS_KEY, STORE_OPTIONS);
    return json === null ? null : (JSON.parse(json) as Tokens);
  },
  save: (tokens) => SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), STORE_OPTIONS),
  clear: () => SecureStore.deleteItemAsync(TOKENS_KEY, STORE_OPTIONS),
};
