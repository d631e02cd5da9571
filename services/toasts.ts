import Toast from 'react-native-toast-message';

import type { Failure } from '@/types/failure';
import { describeFailure } from '@/utils/failures';

export type ToastKind = 'success' | 'info' | 'error';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export function showToast(kind: ToastKind, message: string, action?: ToastAction): void {
  Toast.show({
    type: kind,
    text1: message,
    props: { action },
    visibilityTime: kind === 'error' || action ? 5000 : 2500,
  });
}

export function showFailureToast(failure: Failure): void {
  showToast('error', describeFailure(failure));
}
