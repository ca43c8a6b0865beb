import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SliderField} from '@/components/fields/SliderField';
import {TextField} from '@/components/fields/TextField';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {MAX_TILE_ZOOM} from '@/models/tileSource';
import {getHost, parseUrl} from '@/tiles/urls';

import type {BaseMapValues} from '../hooks/useEditedBaseMap';

export function BaseMapDetailFields() {
  const {t} = useTranslation('baseMaps');
  const {formatNumber} = useLocaleFormat();
  const address = useWatch<BaseMapValues, 'address'>({name: 'address'});
  const {field: name} = useController<BaseMapValues, 'name'>({name: 'name'});
  const {field: attribution} = useController<BaseMapValues, 'attribution'>({
    name: 'attribution',
  });
  const {field: maxZoom} = useController<BaseMapValues, 'maxZoom'>({
    name: 'maxZoom',
  });
  return (
    <View className="gap-4 px-5 pt-2">
      <TextField
        label={t('name')}
        placeholder={parseUrl(address) ? getHost(address) : undefined}
        maxLength={80}
        value={name.value}
        onChangeText={name.onChange}
      />
      <TextField
        label={t('editor.attribution')}
        hint={t('editor.attributionHint')}
        maxLength={200}
        value={attribution.value}
        onChangeText={attribution.onChange}
      />
      <SliderField
        label={t('editor.maxZoom')}
        valueText={formatNumber(maxZoom.value)}
        value={maxZoom.value}
        minimum={1}
        maximum={MAX_TILE_ZOOM}
        step={1}
        onChange={maxZoom.onChange}
      />
    </View>
  );
}
