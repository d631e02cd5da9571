import { useAppDispatch } from '@/hooks/useStore';
import { updateAccount } from '@/store/session/lifecycle';
import type { Schemas } from '@/types';
import type { Result } from '@/types/failure';

export function useCreateMembership(): (body: Schemas['MembershipInput']) => Promise<Result<unknown>> {
  const dispatch = useAppDispatch();
  return async (body) => {
    const result = await dispatch(updateAccount(({ account }) => account.createMembership(body)));
    // The membership exists already after a lost response, or after joining on another phone.
    return !result.ok && result.failure.code === 'already_member' ? dispatch(updateAccount()) : result;
  };
}
