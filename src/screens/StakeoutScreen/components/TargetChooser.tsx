import {useNavigation} from '@react-navigation/native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/buttons/IconButton';
import {LayerSymbol} from '@/components/features/LayerSymbol';
import {Notice} from '@/components/feedback/Notice';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {Row} from '@/components/rows/Row';
import {SectionHeader} from '@/components/rows/SectionHeader';
import {Text} from '@/components/Text';
import {useLayerFeatureCounts, useLayers} from '@/hooks/useLayers';
import {useStoredMutation} from '@/hooks/useStoredMutation';
import {useUpdateStakeoutSession} from '@/hooks/useUpdateStakeoutSession';
import {MapThumbnail} from '@/map/MapThumbnail';
import {CoordinateEntrySheet} from '@/modals/CoordinateEntrySheet';
import {FeaturePickerSheet} from '@/modals/FeaturePickerSheet';
import type {Position} from '@/models/geometry';
import {
  selectCoordinatesTarget,
  selectFeatureTarget,
} from '@/survey/stakeout/session';

interface TargetChooserProps {
  projectId: string;
  /** Why the last choice cannot be staked. */
  notice?: string;
}

export function TargetChooser({projectId, notice}: TargetChooserProps) {
  const {t} = useTranslation(['stakeout', 'common']);
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'feature' | 'typed' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const updateSession = useUpdateStakeoutSession(projectId);
  const featureSelection = useStoredMutation((transaction, id: string) =>
    selectFeatureTarget(transaction, projectId, id),
  );
  const coordinatesSelection = useStoredMutation(
    (transaction, position: Position) =>
      selectCoordinatesTarget(transaction, projectId, position),
  );
  const featureCounts = useLayerFeatureCounts(projectId).data ?? {};
  const pointLayers = (useLayers(projectId).data ?? []).filter(
    ({id, kind}) =>
      (kind === 'point' || kind === 'mixed') && featureCounts[id] > 0,
  );
  return (
    <ScreenLayout
      title={t('title')}
      aside={
        <MapThumbnail className="flex-1 rounded-button" projectId={projectId} />
      }
      actions={
        <IconButton
          icon={ListChecks}
          label={t('list.title')}
          onPress={() => navigation.navigate('StakeoutList', {projectId})}
        />
      }>
      {notice !== undefined && (
        <Notice className="mx-5 mt-2" tone="warning" message={notice} />
      )}
      <Text
        role="heading"
        maxFontSizeMultiplier={1.4}
        className="px-5 pb-3 pt-4 font-bold text-readout">
        {t('chooser.title')}
      </Text>
      <Row
        icon={MapPin}
        label={t('chooser.feature')}
        description={t('chooser.featureHint')}
        onPress={() => setOpenSheet('feature')}
      />
      <Row
        icon={Keyboard}
        label={t('chooser.coordinates')}
        description={t('chooser.coordinatesHint')}
        onPress={() => setOpenSheet('typed')}
      />
      {pointLayers.length > 0 && <SectionHeader title={t('chooser.layers')} />}
      {pointLayers.map(layer => (
        <Row
          key={layer.id}
          leading={<LayerSymbol layer={layer} size={22} />}
          label={layer.name}
          description={t('common:featureCount', {
            count: featureCounts[layer.id],
          })}
          onPress={() =>
            updateSession({
              source: {kind: 'layer', layerId: layer.id},
              targetKey: null,
            })
          }
        />
      ))}
      <FeaturePickerSheet
        projectId={projectId}
        isVisible={openSheet === 'feature'}
        onClose={closeSheet}
        onSelect={feature => featureSelection.mutate(feature.id)}
      />
      <CoordinateEntrySheet
        projectId={projectId}
        title={t('chooser.coordinates')}
        isVisible={openSheet === 'typed'}
        onClose={closeSheet}
        onSubmit={coordinatesSelection.mutate}
      />
    </ScreenLayout>
  );
}
