import type { ApiClient } from '@/services/apiClient';
import type { Schemas } from '@/types';

export function createAccountApi(apiClient: ApiClient) {
  return {
    signUp: (body: Schemas['Signup']) => apiClient.post('/auth/signup', { body }),
    signIn: (body: Schemas['Login']) => apiClient.post('/auth/login', { body }),
    signOut: (refreshToken: string) => apiClient.post('/auth/logout', { body: { refreshToken } }),
    requestResetCode: (body: Schemas['ForgotPassword']) => apiClient.post('/auth/forgot-password', { body }),
    resetPassword: (body: Schemas['ResetPassword']) => apiClient.post('/auth/reset-password', { body }),
    get: () => apiClient.get('/me'),
    createMembership: (body: Schemas['MembershipInput']) => apiClient.post('/me/membership', { body }),
    changePassword: (body: Schemas['ChangePassword']) => apiClient.post('/me/password', { body }),
    delete: (body: Schemas['AccountDelete']) => apiClient.post('/me/delete', { body }),
  };
}
