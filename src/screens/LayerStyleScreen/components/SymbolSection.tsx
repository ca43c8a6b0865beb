import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ColorGrid} from '@/components/fields/ColorGrid';
import {FieldFrame} from '@/components/fields/FieldFrame';
import {IconGrid} from '@/components/fields/IconGrid';
import {SliderField} from '@/components/fields/SliderField';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import type {Layer} from '@/models/layer';

import type {StyleControls} from '../hooks/useStyleForm';

export function SymbolSection({
  kind,
  style,
  onChange,
}: StyleControls & Pick<Layer, 'kind'>) {
  const {t} = useTranslation(['layers', 'mapView']);
  const {formatNumber, formatPercent} = useLocaleFormat();
  const fillLabel =
    kind === 'point' ? t('mapView:color') : t('style.fillColor');
  // An outline of the fill's colour keeps following it, so one tap recolours the layer.
  const changeFillColor = (fillColor: string) =>
    onChange(
      style.strokeColor === style.fillColor
        ? {fillColor, strokeColor: fillColor}
        : {fillColor},
    );
  return (
    <View className="gap-5 px-5">
      {kind !== 'line' && (
        <FieldFrame label={fillLabel}>
          <ColorGrid
            label={fillLabel}
            value={style.fillColor}
            onChange={changeFillColor}
          />
        </FieldFrame>
      )}
      {(kind === 'polygon' || kind === 'mixed') && (
        <SliderField
          label={t('style.fillOpacity')}
          valueText={formatPercent(style.fillOpacity)}
          value={style.fillOpacity}
          minimum={0}
          maximum={1}
          step={0.1}
          onChange={fillOpacity => onChange({fillOpacity})}
        />
      )}
      {kind !== 'point' && (
        <>
          <FieldFrame label={t('style.strokeColor')}>
            <ColorGrid
              label={t('style.strokeColor')}
              value={style.strokeColor}
              onChange={strokeColor => onChange({strokeColor})}
            />
          </FieldFrame>
          <SliderField
            label={t('style.strokeWidth')}
            valueText={formatNumber(style.strokeWidth)}
            value={style.strokeWidth}
            minimum={0.5}
            maximum={8}
            step={0.5}
            onChange={strokeWidth => onChange({strokeWidth})}
          />
        </>
      )}
      {(kind === 'point' || kind === 'mixed') && (
        <FieldFrame label={t('mapView:icon')}>
          <IconGrid
            value={style.icon}
            color={style.fillColor}
            onChange={icon => onChange({icon})}
          />
        </FieldFrame>
      )}
    </View>
  );
}
