import {z} from 'zod';

import type {NtripProfile} from '@/models/ntripProfile';
import {ntripProfileSchema} from '@/models/ntripProfile';
import type {SqlExecutor} from '@/services/SqliteService';

import {EntityTable} from './EntityTable';
import type {Setting} from './settings';
import {getSettingTable, readSetting} from './settings';

export const ntripProfileTable = new EntityTable<NtripProfile>({
  name: 'ntripProfiles',
  schema: ntripProfileSchema,
  booleanFields: ['sendGga'],
});

/** The profile whose stream runs; null turns corrections off. */
export const ACTIVE_NTRIP_PROFILE_ID: Setting<string | null> = {
  name: 'activeNtripProfileId',
  schema: z.string().nullable(),
  defaultValue: null,
};

export const NTRIP_SETUP_TABLES = [
  ntripProfileTable.name,
  getSettingTable(ACTIVE_NTRIP_PROFILE_ID),
];

export interface NtripSetup {
  profiles: NtripProfile[];
  activeProfile: NtripProfile | null;
}

export async function readNtripSetup(sql: SqlExecutor): Promise<NtripSetup> {
  const profiles = await ntripProfileTable.select(sql, 'ORDER BY rowid');
  const activeId = await readSetting(sql, ACTIVE_NTRIP_PROFILE_ID);
  return {
    profiles,
    activeProfile: profiles.find(({id}) => id === activeId) ?? null,
  };
}
