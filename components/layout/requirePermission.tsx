import type { ComponentType, ReactElement } from 'react';

import { useMembership } from '@/hooks/useMembership';
import type { Permission } from '@/types';

import { NoAccessScreen } from './UnavailableScreen';

/** Wraps a route's screen, so a deep link or a role change shows it only to members with any of `permissions`. */
export function requirePermission(GuardedScreen: ComponentType, ...permissions: Permission[]): ComponentType {
  return function PermissionGate(): ReactElement {
    const { member } = useMembership();
    return permissions.some((permission) => member.permissions.includes(permission)) ? (
      <GuardedScreen />
    ) : (
      <NoAccessScreen />
    );
  };
}
