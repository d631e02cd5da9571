import { tokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

test('loads the saved tokens', async () => {
  await tokenStorage.save({ accessToken: 'access', refreshToken: 'refresh' });

  expect(await tokenStorage.load()).toEqual({ accessToken: 'access', refreshToken: 'refresh' });
});

test('loads null after clear', async () => {
  await tokenStorage.save({ accessToken: 'access', refreshToken: 'refresh' });
  await tokenStorage.clear();

  expect(await tokenStorage.load()).toBeNull();
});
