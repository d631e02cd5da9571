import type { ComponentType } from 'react';

import type { Role, Tokens } from '@/types';

export interface TokenStorage {
  load(): Promise<Tokens | null>;
  save(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}

export interface StorageBatch {
  /** Removes every existing key before `set` is applied. */
  replaceAll?: boolean;
  set?: [key: string, value: string][];
  remove?: string[];
}

export interface KeyValueStorage {
  read(key: string): Promise<string | null>;
  readAll(): Promise<[key: string, value: string][]>;
  /** Applies the batch atomically, after every batch that was started earlier. */
  write(batch: StorageBatch): Promise<void>;
  /** Deletes the underlying database, even a corrupt one. The storage is empty and usable afterwards. */
  reset(): Promise<void>;
}

/** Separate databases, so that a corrupt cache cannot damage the write queue. */
export type StorageName = 'cache' | 'queue' | 'responses' | 'preferences';

export interface Connectivity {
  /** Reports whether the API is reachable, at once and on every change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface Sharing {
  /** Prints `html` as an A4 PDF and opens WhatsApp with it, or the share sheet if `target` or the phone requires. */
  sharePdf(pdf: { html: string; fileName: string; target: 'whatsapp' | 'shareSheet' }): Promise<void>;
  shareFile(file: { bytes: Uint8Array; fileName: string; mimeType: string }): Promise<void>;
  shareText(content: { message: string; jpegBytes?: Uint8Array }): Promise<void>;
  /** Opens a `tel:`, `mailto:` or `https:` URL in the app that handles it. */
  openUrl(url: string): Promise<void>;
}

export type PickResult = { status: 'picked'; uris: string[] } | { status: 'cancelled' } | { status: 'denied' };

export interface SketchFiles {
  /** Returns resized JPEG files that persist until `remove` or `removeAll`. */
  pick(source: 'camera' | 'gallery', maxCount: number): Promise<PickResult>;
  /** Returns the photos of a pick that Android interrupted by killing the activity. */
  recoverInterruptedPick(): Promise<string[]>;
  /** Stores a downloaded sketch as if it had been picked, and returns its URI. */
  save(id: string, jpegBytes: Uint8Array): Promise<string>;
  /** Returns the value that `FormData.append` needs to upload the file. */
  buildUploadPart(uri: string): Promise<Blob>;
  remove(uri: string): Promise<void>;
  removeAll(): Promise<void>;
  clearImageCache(): Promise<void>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, in India time. */
  value: string;
  minDate?: string;
  maxDate?: string;
  /** The dialog's title, and the accessibility label of its input. */
  label: string;
  onSelect(value: string): void;
  onDismiss(): void;
}

export interface NotificationMessage {
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface Notifications {
  /** Shows the system prompt if the user has not answered it yet. */
  requestPermission(): Promise<boolean>;
  /** Does nothing without permission. */
  present(message: NotificationMessage): Promise<void>;
  /** Reports taps, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (data: Record<string, string>) => void): () => void;
}

export interface PushSender {
  send(userId: string, title: string, body: string, data: Record<string, string>): Promise<void>;
}

export interface CrashReporter {
  setUser(user: { id: string; role: Role } | null): void;
  captureError(error: unknown): void;
}

export type ThemeChoice = 'light' | 'dark' | 'system';

/** Everything that differs between a phone, the browser preview and a test. An entry point supplies it. */
export interface DeviceServices {
  tokenStorage: TokenStorage;
  storages: Record<StorageName, KeyValueStorage>;
  connectivity: Connectivity;
  sharing: Sharing;
  sketchFiles: SketchFiles;
  notifications: Notifications;
  crashReporter: CrashReporter;
  /** Open while mounted. It calls `onSelect` or `onDismiss` once, and the caller then unmounts it. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  generateId(): string;
  playTapHaptic(): void;
  /** Makes native controls, such as the keyboard and the date picker, follow the app's theme. */
  applyThemeChoice(choice: ThemeChoice): void;
  openAppSettings(): Promise<void>;
  hideSplashScreen(): void;
}
