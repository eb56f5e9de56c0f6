import type { Schemas } from '@/api/types';
import type { Services } from '@/platform/types';

/*
 * The user is in the key-value store and the token is in the secure store. An uninstall clears
 * only the former, so a token without its user is never used.
 */
const USER_KEY = 'session.user';
const TOKEN_KEY = 'session.token';

export interface Session {
  user: Schemas['User'];
  /** `unreadable` means that the secure store rejected the read, as a locked Keychain does. */
  status: 'active' | 'expired' | 'unreadable';
  /** Null unless `status` is `active`. */
  token: string | null;
}

interface UserRecord {
  apiUrl: string;
  user: Schemas['User'];
}

interface TokenRecord {
  /** Keeps a crash between the two writes from pairing one user with another user's token. */
  userId: string;
  token: string;
}

export async function loadSession(services: Services): Promise<Session | null> {
  const userRecord = parseRecord<UserRecord>(await services.keyValueStore.getItem(USER_KEY));
  if (userRecord?.apiUrl !== services.apiUrl) return null;

  const { user } = userRecord;
  try {
    const tokenRecord = parseRecord<TokenRecord>(await services.secureStore.getItem(TOKEN_KEY));
    return tokenRecord?.userId === user.id
      ? { user, status: 'active', token: tokenRecord.token }
      : { user, status: 'expired', token: null };
  } catch {
    return { user, status: 'unreadable', token: null };
  }
}

export async function saveSession(
  services: Services,
  { user, token }: Pick<Schemas['SessionGrant'], 'user' | 'token'>,
): Promise<void> {
  const tokenRecord: TokenRecord = { userId: user.id, token };
  await services.secureStore.setItem(TOKEN_KEY, JSON.stringify(tokenRecord));
  await saveUser(services, user);
}

export async function saveUser(services: Services, user: Schemas['User']): Promise<void> {
  const userRecord: UserRecord = { apiUrl: services.apiUrl, user };
  await services.keyValueStore.setItem(USER_KEY, JSON.stringify(userRecord));
}

/** Never rejects: a token that stays behind is either refused by the server or has no user. */
export async function deleteToken(services: Services): Promise<void> {
  await services.secureStore.removeItem(TOKEN_KEY).catch(() => undefined);
}

export async function deleteSession(services: Services): Promise<void> {
  await services.keyValueStore.removeItem(USER_KEY);
  await deleteToken(services);
}

function parseRecord<StoredRecord>(json: string | null): StoredRecord | null {
  return json === null ? null : (JSON.parse(json) as StoredRecord);
}
