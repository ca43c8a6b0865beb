import Palette from 'lucide-react-native/icons/palette';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {ButtonRow} from '@/components/buttons/ButtonRow';
import {ChevronForward} from '@/components/directionalIcons';
import {FeatureMarker} from '@/components/features/FeatureMarker';
import {ColorGrid} from '@/components/fields/ColorGrid';
import {FieldFrame} from '@/components/fields/FieldFrame';
import {IconGrid} from '@/components/fields/IconGrid';
import {Row} from '@/components/rows/Row';
import {colors} from '@/constants/theme';
import {BottomSheet} from '@/modals/BottomSheet';
import type {FeatureFields} from '@/models/feature';
import {getGeometryClass} from '@/models/geometry';
import type {LayerStyle} from '@/models/layerStyle';
import {resolveFeatureColor} from '@/models/layerStyle';
import type {FormEdits} from '@/survey/forms/formEdits';

interface SymbolRowProps {
  /** With the icon and colour chosen so far. */
  feature: FeatureFields;
  style: LayerStyle;
}

export function SymbolRow({feature, style}: SymbolRowProps) {
  const {t} = useTranslation(['editor', 'common', 'mapView']);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const setIcon = useController<FormEdits>({name: 'icon'}).field.onChange;
  const setColor = useController<FormEdits>({name: 'color'}).field.onChange;
  const isPoint =
    !feature.geometry || getGeometryClass(feature.geometry) === 'point';
  const color = resolveFeatureColor(feature, style);
  const label = isPoint ? t('iconAndColor') : t('mapView:color');
  const colorGrid = <ColorGrid value={feature.color} onChange={setColor} />;
  return (
    <>
      <Row
        icon={Palette}
        label={label}
        trailing={
          <>
            <FeatureMarker
              icon={isPoint ? (feature.icon ?? style.icon) : null}
              color={color}
              size={36}
            />
            <ChevronForward size={20} color={colors.secondary} />
          </>
        }
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={label}
        footer={
          <ButtonRow>
            <Button
              className="grow"
              variant="secondary"
              label={t('mapView:layerDefault')}
              onPress={() => {
                setIcon(null);
                setColor(null);
              }}
            />
            <Button
              className="grow"
              label={t('common:actions.done')}
              onPress={() => setIsSheetVisible(false)}
            />
          </ButtonRow>
        }>
        <View className="gap-4 px-5">
          {isPoint ? (
            <FieldFrame label={t('mapView:color')}>{colorGrid}</FieldFrame>
          ) : (
            colorGrid
          )}
          {isPoint && (
            <FieldFrame label={t('mapView:icon')}>
              <IconGrid
                value={feature.icon}
                color={color}
                inheritedIcon={style.icon}
                onChange={setIcon}
              />
            </FieldFrame>
          )}
        </View>
      </BottomSheet>
    </>
  );
}
