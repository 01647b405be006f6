import type { ProfileChanges, User } from '@kinrelay/shared/auth/userSchemas';
import { apiClient } from '../apiClient';

export async function fetchUser(): Promise<User> {
  return (await apiClient.get('/me')).data;
}

export async function patchUser(changes: ProfileChanges): Promise<User> {
  return (await apiClient.patch('/me', changes)).data;
}
