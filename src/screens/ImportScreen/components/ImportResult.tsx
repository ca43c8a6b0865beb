import {StackActions, useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import MapIcon from 'lucide-react-native/icons/map';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {LayerSummaryRow} from '@/components/features/LayerSummaryRow';
import {SummaryCard} from '@/components/feedback/SummaryCard';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {Row} from '@/components/rows/Row';
import {SectionHeader} from '@/components/rows/SectionHeader';
import {colors} from '@/constants/theme';
import type {ImportSummary} from '@/formats/import/runImport';
import {useIsLandscape} from '@/hooks/useIsLandscape';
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
  const {t} = useTranslation('importing');
  const navigation = useNavigation();
  const isLandscape = useIsLandscape();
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
      isScrollable={false}
      aside={
        <MapThumbnail
          projectId={projectId}
          bounds={bounds}
          className="flex-1 rounded-button"
        />
      }
      footer={
        <Button
          icon={MapIcon}
          label={t('summary.showOnMap')}
          onPress={showOnMap}
        />
      }>
      <FlashList
        data={layers}
        keyExtractor={({layer}) => layer.id}
        renderItem={({item}) => (
          <LayerSummaryRow layer={item.layer} featureCount={item.count} />
        )}
        ListHeaderComponent={
          <>
            <SummaryCard
              icon={Check}
              tone="success"
              title={t('summary.title')}
              details={
                problems.length === 0 ? [t('summary.nothingSkipped')] : []
              }
            />
            {bounds && !isLandscape && (
              <MapThumbnail
                projectId={projectId}
                bounds={bounds}
                className="mx-5 mt-1 h-44 rounded-card"
              />
            )}
            <ProblemList title={t('summary.skipped')} problems={problems} />
            <SectionHeader title={t('summary.added')} />
          </>
        }
        ListFooterComponent={
          <>
            {baseMapName !== null && (
              <Row
                label={baseMapName}
                description={t('summary.baseMap')}
                leading={
                  <MapIcon
                    size={32}
                    strokeWidth={1.5}
                    color={colors.secondary}
                  />
                }
              />
            )}
            {photoCount > 0 && (
              <Row
                label={t('summary.photoCount', {count: photoCount})}
                leading={
                  <Camera
                    size={32}
                    strokeWidth={1.5}
                    color={colors.secondary}
                  />
                }
              />
            )}{' '}
          </>
        }
      />
    </ScreenLayout>
  );
}
