import { createContext, use } from 'react';

import { selectHasPermission } from '@/store/selectors/membership';
import type { Boutique, Member, Permission } from '@/types';

import { useAppSelector } from './useStore';

interface Membership {
  member: Member;
  boutique: Boutique;
}

/** Provided around the signed-in screens, which render only once both records are cached. */
export const MembershipContext = createContext<Membership | null>(null);

export function useMembership(): Membership {
  const membership = use(MembershipContext);
  if (!membership) throw new Error('useMembership was called outside MembershipContext');
  return membership;
}

export function usePermission(permission: Permission): boolean {
  return useAppSelector((state) => selectHasPermission(state, permission));
}
