import type {Setting} from '@/database/settings';
import {getSettingTable, readSetting, writeSetting} from '@/database/settings';

import {useStoredMutation} from './useStoredMutation';
import {useStoredQuery} from './useStoredQuery';

interface SettingState<Value> {
  /** The default value until `isLoaded`. */
  value: Value;
  isLoaded: boolean;
  setValue: (value: Value) => void;
}

export function useSetting<Value>(
  setting: Setting<Value>,
): SettingState<Value> {
  const table = getSettingTable(setting);
  const query = useStoredQuery({
    queryKey: [table],
    tables: [table],
    gcTime: Infinity,
    read: sql => readSetting(sql, setting),
  });
  const {mutate} = useStoredMutation((transaction, value: Value) =>
    writeSetting(transaction, setting, value),
  );
  return {
    value: query.isSuccess ? query.data : setting.defaultValue,
    isLoaded: !query.isPending,
    setValue: mutate,
  };
}
