/** The session on the phone: the token in secure storage, the profile in AsyncStorage. */
import type { LoginResponse, MemberProfile } from '@moftah/api-client';
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStorage } from '@/services/tokenStorage';

const MEMBER_KEY = 'session.member';

export async function loadSession(tokenStorage: TokenStorage): Promise<LoginResponse | null> {
  const [token, memberJson] = await Promise.all([
    tokenStorage.getToken(),
    AsyncStorage.getItem(MEMBER_KEY),
  ]);
  // The iOS keychain survives an uninstall, so a token can exist without a profile.
  return token && memberJson ? { token, member: JSON.parse(memberJson) } : null;
}

export async function saveMember(member: MemberProfile): Promise<void> {
  await AsyncStorage.setItem(MEMBER_KEY, JSON.stringify(member));
}

export async function saveSession(
  tokenStorage: TokenStorage,
  session: LoginResponse,
): Promise<void> {
  await Promise.all([tokenStorage.setToken(session.token), saveMember(session.member)]);
}

export async function deleteSession(tokenStorage: TokenStorage): Promise<void> {
  await Promise.all([tokenStorage.deleteToken(), AsyncStorage.removeItem(MEMBER_KEY)]);
}
