import type { ApiClient } from '@/services/apiClient';
import type { Role, Schemas } from '@/types';

export function createTeamApi(apiClient: ApiClient) {
  return {
    invite: (body: Schemas['InviteInput'], idempotencyKey: string) =>
      apiClient.post('/invites', { body, idempotencyKey }),
    revokeInvite: (id: string, idempotencyKey: string) =>
      apiClient.delete('/invites/{id}', { path: { id }, idempotencyKey }),
    changeRole: (id: string, role: Role, idempotencyKey: string) =>
      apiClient.patch('/members/{id}', { path: { id }, body: { role }, idempotencyKey }),
    removeMember: (id: string, idempotencyKey: string) =>
      apiClient.delete('/members/{id}', { path: { id }, idempotencyKey }),
  };
}
