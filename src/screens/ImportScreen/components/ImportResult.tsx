import {StackActions, useNavigation} from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapIcon from 'lucide-react-native/icons/map';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {LayerSymbol} from '@/components/features/LayerSymbol';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {Row} from '@/components/rows/Row';
import {SectionHeader} from '@/components/rows/SectionHeader';
import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';
import type {ImportSummary} from '@/formats/import/runImport';
import {MapThumbnail} from '@/map/MapThumbnail';

import {ProblemList} from './ProblemList';

interface ImportResultProps {
  projectId: string;
  summary: ImportSummary;
  fileNames?: string;
}

export function ImportResult({
  projectId,
  summary,
  fileNames,
}: ImportResultProps) {
  const {t} = useTranslation(['importing', 'common']);
  const navigation = useNavigation();
  const {layers, baseMapName, photoCount, bounds, problems} = summary;
  const showOnMap = () =>
    navigation.dispatch(
      StackActions.popTo('Map', {
        projectId,
        request: bounds ? {type: 'showBounds', bounds} : undefined,
      }),
    );
  return (
    <ScreenLayout
      title={t('title')}
      subtitle={fileNames}
      footer={
        <Button
          icon={MapIcon}
          label={t('summary.showOnMap')}
          onPress={showOnMap}
        />
      }>
      <View className="mx-5 mt-2 overflow-hidden rounded-card border border-divider">
        {bounds && (
          <MapThumbnail
            projectId={projectId}
            bounds={bounds}
            className="h-44"
          />
        )}
        <View className="flex-row items-center gap-3 bg-success-tint p-4">
          <CircleCheck size={28} color={colors.success} />
          <View className="flex-1">
            <Text role="heading" className="font-bold text-header text-success">
              {t('summary.title')}
            </Text>
            {problems.length === 0 && (
              <Text className="text-small">{t('summary.nothingSkipped')}</Text>
            )}
          </View>
        </View>
      </View>
      <SectionHeader title={t('summary.added')} />
      {layers.map(({layer, count}) => (
        <Row
          key={layer.id}
          label={layer.name}
          description={
            layer.kind === 'raster'
              ? t('raster')
              : t('common:featureCount', {count})
          }
          leading={<LayerSymbol layer={layer} />}
        />
      ))}
      {baseMapName !== null && (
        <Row
          label={baseMapName}
          description={t('summary.baseMap')}
          leading={
            <MapIcon size={32} strokeWidth={1.5} color={colors.secondary} />
          }
        />
      )}
      {photoCount > 0 && (
        <Row
          label={t('summary.photoCount', {count: photoCount})}
          leading={
            <Camera size={32} strokeWidth={1.5} color={colors.secondary} />
          }
        />
      )}
      <ProblemList title={t('summary.skipped')} problems={problems} />
    </ScreenLayout>
  );
}
