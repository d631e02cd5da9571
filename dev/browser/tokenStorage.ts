import type { TokenStorage } from '@/services/types';
import type { Tokens } from '@/types';

const TOKENS_KEY = 'taanka.tokens';

export const tokenStorage: TokenStorage = {
  load: async () => JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null') as Tokens | null,
  save: async (tokens) => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clear: async () => localStorage.removeItem(TOKENS_KEY),
};
