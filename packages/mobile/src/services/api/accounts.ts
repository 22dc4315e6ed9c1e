import type { HttpClient } from './httpClient';
import type { Schemas } from './types';

export type User = Schemas['UserResponse'];
export type UserChanges = Schemas['UserUpdateRequest'];

export async function requestSignInCode(
  http: HttpClient,
  email: string
): Promise<void> {
  await http.post('/auth/codes', { email });
}

export async function createAuthSession(
  http: HttpClient,
  request: Schemas['SignInRequest']
): Promise<Schemas['SignInResponse']> {
  return (await http.post('/auth/sessions', request)).data;
}

export async function deleteAuthSession(http: HttpClient): Promise<void> {
  await http.delete('/auth/sessions/current');
}

export async function deleteOtherAuthSessions(http: HttpClient): Promise<void> {
  await http.delete('/auth/sessions/others');
}

export async function fetchUser(http: HttpClient): Promise<User> {
  return (await http.get('/me')).data;
}

export async function updateUser(
  http: HttpClient,
  changes: UserChanges
): Promise<User> {
  return (await http.patch('/me', changes)).data;
}

export async function deleteUser(http: HttpClient): Promise<void> {
  await http.delete('/me');
}
