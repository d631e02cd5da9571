import { type ReactElement, use, useEffect, useId } from 'react';

import { DialogStateContext, useDialogActions } from '@/contexts/DialogContext';

import { ConfirmDialog } from './ConfirmDialog';
import { Toasts } from './Toasts';

/** Renders the toast and the open confirmation, if this is the topmost host. The root and every sheet have one. */
export function OverlayHost({ isInSheet }: { isInSheet?: boolean }): ReactElement | null {
  const hostId = useId();
  const { registerHost } = useDialogActions();
  const { request, topHostId } = use(DialogStateContext);
  useEffect(() => registerHost(hostId), [registerHost, hostId]);
  if (topHostId !== hostId) return null;
  return (
    <>
      <Toasts isInSheet={isInSheet} />
      {request && <ConfirmDialog request={request} />}
    </>
  );
}
