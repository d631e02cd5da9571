import { useState } from 'react';

import { useMembership } from '@/hooks/useMembership';
import { useAppDispatch } from '@/hooks/useStore';
import { showToast } from '@/services/toasts';
import { runCommand } from '@/store/sync/commands';
import type { Schemas } from '@/types';
import type { Result } from '@/types/failure';
import { pickChangedFields } from '@/utils/collections';

type SaveBoutique = (fields: Schemas['BoutiquePatch']) => Promise<Result<unknown>>;

export function usePatchBoutique(successMessage: string): SaveBoutique {
  const dispatch = useAppDispatch();
  return async (body) => {
    const result = await dispatch(
      runCommand({
        name: `update-boutique/${JSON.stringify(body)}`,
        send: ({ boutique }, idempotencyKey) => boutique.update(body, idempotencyKey),
      }),
    );
    if (result.ok) showToast('success', successMessage);
    return result;
  };
}

/** Sends only the fields edited since the form opened, which preserves another owner's changes to the rest. */
export function useSaveBoutique(): SaveBoutique {
  const [original] = useState(useMembership().boutique);
  const patchBoutique = usePatchBoutique('Settings saved');
  return (fields) => patchBoutique(pickChangedFields(original, fields));
}
