import {Buffer} from 'buffer';
import {z} from 'zod';

import type {SecretService} from '@/services/SecretService';

import {expandSubdomains, splitUrl} from './urls';

export interface Login {
  username: string;
  password: string;
}

export const NO_LOGIN: Login = {username: '', password: ''};

const credentialsSchema = z.object({
  username: z.string(),
  password: z.string(),
  /** Kept in the keychain too, so that an edited or merged address never receives the password. */
  origins: z.array(z.string()),
});

export type Credentials = z.infer<typeof credentialsSchema>;

function getSecretKey(sourceId: string): string {
  return `tileSource.${sourceId}`;
}

/** Binds a login to the hosts of the address that it was entered with. Returns null for an empty login. */
export function createCredentials(
  {username, password}: Login,
  urlTemplate: string,
): Credentials | null {
  if (username === '' && password === '') {
    return null;
  }
  const origins = expandSubdomains(urlTemplate).map(
    url => splitUrl(url).origin,
  );
  return {username, password, origins};
}

/** Reads the `username:password` of an address. A `%` that starts no ASCII escape is kept as typed. */
export function parseUserInfo(userInfo: string): Login {
  const decodeText = (text: string) =>
    text.replace(/%[0-7][0-9a-f]/gi, decodeURIComponent);
  const [username, ...passwordParts] = userInfo.split(':');
  return {
    username: decodeText(username),
    password: decodeText(passwordParts.join(':')),
  };
}

export function createAuthorizationHeaders(
  credentials: Credentials | null,
  url: string,
): Record<string, string> {
  if (!credentials?.origins.includes(splitUrl(url).origin)) {
    return {};
  }
  const {username, password} = credentials;
  const token = Buffer.from(`${username}:${password}`).toString('base64');
  return {Authorization: `Basic ${token}`};
}

export async function readCredentials(
  secrets: SecretService,
  sourceId: string,
): Promise<Credentials | null> {
  const secret = await secrets.read(getSecretKey(sourceId));
  return secret === null ? null : credentialsSchema.parse(JSON.parse(secret));
}

/** Null removes them. */
export function writeCredentials(
  secrets: SecretService,
  sourceId: string,
  credentials: Credentials | null,
): Promise<void> {
  return credentials
    ? secrets.write(getSecretKey(sourceId), JSON.stringify(credentials))
    : secrets.remove(getSecretKey(sourceId));
}
