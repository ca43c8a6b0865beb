import {ntripProfileTable} from '@/database/ntripProfiles';
import {findTileSource, listTileSourceIds} from '@/database/tileSources';
import {readNtripPassword} from '@/gnss/ntrip/storeProfile';
import type {SecretService} from '@/services/SecretService';
import type {SqlExecutor} from '@/services/SqliteService';
import {readCredentials} from '@/tiles/credentials';

import type {Manifest} from './manifest';

type Login = Manifest['logins'][number];

async function filterLogins(
  secrets: SecretService,
  logins: Login[],
  hasPassword: boolean,
): Promise<Login[]> {
  const passwords = await Promise.all(
    logins.map(({type, id}) =>
      type === 'ntrip'
        ? readNtripPassword(secrets, id)
        : readCredentials(secrets, id),
    ),
  );
  return logins.filter((_, index) => Boolean(passwords[index]) === hasPassword);
}

/** Lists the casters and map servers that have a password on this phone. */
export async function listLogins(
  sql: SqlExecutor,
  secrets: SecretService,
): Promise<Login[]> {
  const logins: Login[] = (await ntripProfileTable.select(sql)).map(
    ({id, host, mountpoint}) => ({
      type: 'ntrip',
      id,
      name: `${mountpoint} (${host})`,
    }),
  );
  for (const id of await listTileSourceIds(sql)) {
    logins.push({
      type: 'tileSource',
      id,
      name: (await findTileSource(sql, id))?.name ?? '',
    });
  }
  return filterLogins(secrets, logins, true);
}

/** Names the backup's logins whose passwords this phone's keychain does not have. */
export async function listMissingPasswordNames(
  secrets: SecretService,
  {logins}: Manifest,
): Promise<string[]> {
  return (await filterLogins(secrets, logins, false)).map(login => login.name);
}
