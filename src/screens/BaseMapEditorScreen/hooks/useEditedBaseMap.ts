import type {UseQueryResult} from '@tanstack/react-query';

import type {ServerAddressValues} from '@/components/fields/ServerAddressFields';
import {EMPTY_SERVER_ADDRESS} from '@/components/fields/ServerAddressFields';
import {baseMapTable} from '@/database/tileSources';
import {useRuntime} from '@/hooks/useRuntime';
import {useStoredQuery} from '@/hooks/useStoredQuery';
import type {BaseMap} from '@/models/tileSource';
import {NO_LOGIN, readCredentials} from '@/tiles/credentials';
import {getSourceUrl} from '@/tiles/urls';

export interface BaseMapValues extends ServerAddressValues {
  name: string;
  attribution: string;
  maxZoom: number;
}

export interface EditedBaseMap {
  existing: BaseMap | null;
  initialValues: BaseMapValues;
}

const NEW_BASE_MAP: EditedBaseMap = {
  existing: null,
  initialValues: {
    ...EMPTY_SERVER_ADDRESS,
    name: '',
    attribution: '',
    maxZoom: 19,
  },
};

export function useEditedBaseMap(
  sourceId: string | undefined,
): UseQueryResult<EditedBaseMap> {
  const {secrets} = useRuntime().services;
  return useStoredQuery({
    queryKey: ['editedBaseMap', sourceId],
    tables: [],
    async read(sql) {
      if (!sourceId) {
        return NEW_BASE_MAP;
      }
      const existing = await baseMapTable.get(sql, sourceId);
      const credentials = await readCredentials(secrets, sourceId);
      const {username, password} = credentials ?? NO_LOGIN;
      const {name, attribution, maxZoom, definition} = existing;
      const address = getSourceUrl(definition) ?? '';
      const hasLogin = credentials !== null;
      return {
        existing,
        initialValues: {
          address,
          hasLogin,
          username,
          password,
          name,
          attribution,
          maxZoom,
        },
      };
    },
  });
}
