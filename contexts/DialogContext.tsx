import { createContext, type ReactElement, type ReactNode, use, useCallback, useMemo, useState } from 'react';

export interface ConfirmOptions {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export type ConfirmRequest = ConfirmOptions & { close(): void; resolve(isConfirmed: boolean): void };
type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface DialogState {
  request: ConfirmRequest | null;
  /** A modal covers everything outside it, so the dialog and the toast render in the host that mounted last. */
  topHostId: string | undefined;
}

interface DialogActions {
  confirm: Confirm;
  /** Returns the function that unregisters the host. */
  registerHost(hostId: string): () => void;
}

export const DialogStateContext = createContext<DialogState>({ request: null, topHostId: undefined });
const DialogActionsContext = createContext<DialogActions | null>(null);

export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const [hostIds, setHostIds] = useState<string[]>([]);

  const confirm = useCallback<Confirm>(
    (options) => new Promise((resolve) => setRequest({ ...options, close: () => setRequest(null), resolve })),
    [],
  );
  const registerHost = useCallback((hostId: string) => {
    setHostIds((ids) => [...ids, hostId]);
    return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
  }, []);

  const actions = useMemo(() => ({ confirm, registerHost }), [confirm, registerHost]);
  const state = useMemo(() => ({ request, topHostId: hostIds.at(-1) }), [request, hostIds]);
  return (
    <DialogActionsContext value={actions}>
      <DialogStateContext value={state}>{children}</DialogStateContext>
    </DialogActionsContext>
  );
}

export function useDialogActions(): DialogActions {
  const actions = use(DialogActionsContext);
  if (!actions) throw new Error('useDialogActions was called outside DialogProvider');
  return actions;
}

/** `if (await confirm({ title, message, confirmLabel })) …` */
export function useConfirm(): Confirm {
  return useDialogActions().confirm;
}
