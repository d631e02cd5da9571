import Toast, { type ToastShowParams } from 'react-native-toast-message';

import type { Failure } from '@/types/failure';
import { describeFailure } from '@/utils/failures';

export type ToastKind = 'success' | 'info' | 'error';

export interface ToastAction {
  label: string;
  onPress(): void;
}

let activeToast: { params: ToastShowParams; expiresAtMs: number } | null = null;

export function showToast(kind: ToastKind, message: string, action?: ToastAction): void {
  const params = { type: kind, text1: message, props: { action }, onHide: clearToast };
  activeToast = { params, expiresAtMs: Date.now() + (kind === 'error' || action ? 5000 : 2500) };
  resumeToast();
}

/** Shows the active toast for the rest of its time. A host calls it on mount, when a sheet has opened or closed. */
export function resumeToast(): void {
  if (!activeToast) return;
  const visibilityTime = activeToast.expiresAtMs - Date.now();
  if (visibilityTime > 0) Toast.show({ ...activeToast.params, visibilityTime });
}

export function clearToast(): void {
  activeToast = null;
}

/** Hides the active toast unless it is an error, for when what it confirmed no longer holds. */
export function hideConfirmationToast(): void {
  if (activeToast && activeToast.params.type !== 'error') Toast.hide();
}

export function showFailureToast(failure: Failure): void {
  showToast('error', describeFailure(failure));
}
