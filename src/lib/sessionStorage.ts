/**
 * The session on the phone: the token in secure storage, the profile in AsyncStorage.
 *
 * A token without a profile is orphaned, and waits to be revoked. Signing out leaves one, and so
 * does a reinstall on iOS, whose keychain survives it.
 */
import { type LoginResponse, logOutMember, type MemberProfile } from '@moftah/api-client';
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStorage } from '@/services/tokenStorage';

import { buildBearerOptions, isTokenRefused } from './authorization';

const MEMBER_KEY = 'session.member';

export async function loadSession(tokenStorage: TokenStorage): Promise<LoginResponse | null> {
  const [token, memberJson] = await Promise.all([
    tokenStorage.getToken(),
    AsyncStorage.getItem(MEMBER_KEY),
  ]);
  return token && memberJson ? { token, member: JSON.parse(memberJson) } : null;
}

export async function saveMember(member: MemberProfile): Promise<void> {
  await AsyncStorage.setItem(MEMBER_KEY, JSON.stringify(member));
}

export async function deleteMember(): Promise<void> {
  await AsyncStorage.removeItem(MEMBER_KEY);
}

export async function saveSession(
  tokenStorage: TokenStorage,
  session: LoginResponse,
): Promise<void> {
  // The profile is saved first, so that the new token never looks orphaned.
  await saveMember(session.member);
  await tokenStorage.setToken(session.token);
}

export async function deleteSession(tokenStorage: TokenStorage): Promise<void> {
  await Promise.all([tokenStorage.deleteToken(), deleteMember()]);
}

/** Revokes and deletes an orphaned token. If the server is unreachable, the token stays. */
export async function revokeOrphanedToken(tokenStorage: TokenStorage): Promise<void> {
  const token = await tokenStorage.getToken();
  if (!token || (await AsyncStorage.getItem(MEMBER_KEY))) return;
  try {
    await logOutMember(buildBearerOptions(token));
  } catch (error) {
    if (!isTokenRefused(error)) return;
  }
  if ((await tokenStorage.getToken()) === token) await tokenStorage.deleteToken();
}
