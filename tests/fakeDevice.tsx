import { randomUUID } from 'node:crypto';
import { useState } from 'react';
import { Button, TextInput, View } from 'react-native';

import type {
  DateTimePickerProps,
  DeviceServices,
  KeyValueStorage,
  NotificationMessage,
  PickResult,
  Sharing,
  StorageBatch,
} from '@/services/types';
import type { Tokens } from '@/types';

function createFakeStorage() {
  const entries = new Map<string, string>();
  return {
    entries,
    read: jest.fn(async (key: string) => entries.get(key) ?? null),
    readAll: jest.fn(async () => [...entries]),
    write: jest.fn(async ({ replaceAll, set = [], remove = [] }: StorageBatch) => {
      if (replaceAll) entries.clear();
      for (const [key, value] of set) entries.set(key, value);
      for (const key of remove) entries.delete(key);
    }),
    reset: jest.fn(async () => entries.clear()),
  } satisfies KeyValueStorage & { entries: unknown };
}

function createFakeTokenStorage() {
  let storedTokens: Tokens | null = null;
  return {
    load: jest.fn(async () => storedTokens),
    save: jest.fn(async (tokens: Tokens) => {
      storedTokens = tokens;
    }),
    clear: jest.fn(async () => {
      storedTokens = null;
    }),
  };
}

/** Type into the input labelled "<label> picker", then press Done. */
function FakeDateTimePicker({ value, label, onSelect, onDismiss }: DateTimePickerProps) {
  const [text, setText] = useState(value);
  return (
    <View>
      <TextInput accessibilityLabel={`${label} picker`} value={text} onChangeText={setText} />
      <Button title="Cancel" onPress={onDismiss} />
      <Button title="Done" onPress={() => onSelect(text)} />
    </View>
  );
}

/** Returns in-memory device services. Rendering again with the same device simulates a restart of the app. */
export function createFakeDevice() {
  let isOnline = true;
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  const tapListeners = new Set<(data: Record<string, string>) => void>();

  const services = {
    tokenStorage: createFakeTokenStorage(),
    storages: {
      cache: createFakeStorage(),
      queue: createFakeStorage(),
      responses: createFakeStorage(),
      preferences: createFakeStorage(),
    },
    connectivity: {
      subscribe(listener) {
        connectivityListeners.add(listener);
        listener(isOnline);
        return () => void connectivityListeners.delete(listener);
      },
    },
    sharing: {
      sharePdf: jest.fn<Promise<void>, Parameters<Sharing['sharePdf']>>(async () => {}),
      shareFile: jest.fn<Promise<void>, Parameters<Sharing['shareFile']>>(async () => {}),
      shareText: jest.fn<Promise<void>, Parameters<Sharing['shareText']>>(async () => {}),
      openUrl: jest.fn(async (_url: string) => {}),
    },
    sketchFiles: {
      pick: jest.fn(async (): Promise<PickResult> => ({ status: 'picked', uris: [`file:///${randomUUID()}.jpg`] })),
      recoverInterruptedPick: jest.fn(async (): Promise<string[]> => []),
      save: jest.fn(async (id: string, _jpegBytes: Uint8Array) => `file:///${id}.jpg`),
      buildUploadPart: jest.fn(async (uri: string) => new Blob([uri], { type: 'image/jpeg' })),
      remove: jest.fn(async (_uri: string) => {}),
      removeAll: jest.fn(async () => {}),
      clearImageCache: jest.fn(async () => {}),
    },
    notifications: {
      requestPermission: jest.fn(async (): Promise<boolean> => true),
      present: jest.fn(async (_message: NotificationMessage) => {}),
      subscribeToTaps(listener) {
        tapListeners.add(listener);
        return () => void tapListeners.delete(listener);
      },
    },
    crashReporter: { setUser: jest.fn(), captureError: jest.fn() },
    DateTimePicker: FakeDateTimePicker,
    generateId: jest.fn((): string => randomUUID()),
    playTapHaptic: jest.fn(),
    applyThemeChoice: jest.fn(),
    openAppSettings: jest.fn(async () => {}),
    hideSplashScreen: jest.fn(),
  } satisfies DeviceServices;

  return {
    ...services,
    setOnline(value: boolean) {
      isOnline = value;
      connectivityListeners.forEach((listener) => listener(value));
    },
    tapNotification(data: Record<string, string>) {
      tapListeners.forEach((listener) => listener(data));
    },
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
