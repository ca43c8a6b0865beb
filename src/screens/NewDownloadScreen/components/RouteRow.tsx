import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {OptionRow} from '@/components/rows/OptionRow';
import {Text} from '@/components/Text';

import type {Corridor} from '../hooks/useCorridor';

export function RouteRow({corridor}: {corridor: Corridor}) {
  const {t} = useTranslation(['downloads', 'common']);
  const {routeNames, route, selectRoute} = corridor;
  if (routeNames?.length === 0 && !route) {
    return (
      <Text className="py-2 text-small text-secondary">
        {t('hints.noRoute')}
      </Text>
    );
  }
  return (
    <View className="-mx-5">
      <OptionRow
        label={t('route')}
        className="min-h-12"
        hasDivider={false}
        options={(routeNames ?? []).map(({id, name, layerName}) => ({
          value: id,
          label: name || t('common:unnamedFeature'),
          description: layerName,
        }))}
        value={route?.id}
        placeholder={
          route ? route.name || t('common:unnamedFeature') : undefined
        }
        onChange={selectRoute}
      />
    </View>
  );
}
