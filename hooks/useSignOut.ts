import { useConfirm } from '@/contexts/DialogContext';
import { selectUnsentEntries } from '@/store/selectors/queue';
import { signOut } from '@/store/session/lifecycle';
import { formatCount } from '@/utils/numbers';

import { useAppStore } from './useStore';

/** Signs out, asking first if that would erase unsent writes. */
export function useSignOut(): () => Promise<void> {
  const store = useAppStore();
  const confirm = useConfirm();
  return async () => {
    const unsentCount = selectUnsentEntries(store.getState()).length;
    const isConfirmed =
      unsentCount === 0 ||
      (await confirm({
        title: 'Sign out and lose unsent changes?',
        message: `${formatCount(unsentCount, 'change')} on this phone ${unsentCount === 1 ? 'hasn’t' : 'haven’t'} reached the server. Signing out erases ${unsentCount === 1 ? 'it' : 'them'}.`,
        confirmLabel: 'Sign out and erase',
        cancelLabel: 'Stay signed in',
        isDestructive: true,
      }));
    if (isConfirmed) await store.dispatch(signOut());
  };
}
