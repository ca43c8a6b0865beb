import {keepPreviousData} from '@tanstack/react-query';
import {useSetAtom} from 'jotai';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '@/components/buttons/Chip';
import {AttributeList} from '@/components/features/AttributeList';
import {FeatureSymbol} from '@/components/features/FeatureSymbol';
import {PhotoStrip} from '@/components/features/PhotoStrip';
import {Skeleton} from '@/components/feedback/Skeleton';
import {MapPanel} from '@/components/layout/MapPanel';
import {Text} from '@/components/Text';
import {getFeature} from '@/database/features/readFeatures';
import {layerTable} from '@/database/layers';
import {listLayerFields} from '@/database/schemas';
import {useStoredQuery} from '@/hooks/useStoredQuery';

import type {FeatureSelection} from '../../mapState';
import {TOOLBAR_PANEL, useMapState} from '../../mapState';
import {ChipRow} from '../ChipRow';
import {PanelHeader} from '../PanelHeader';
import {FeatureActions} from './FeatureActions';
import {FeatureMeasurements} from './FeatureMeasurements';
import {FeatureMenu} from './FeatureMenu';

export function FeaturePanel({selection}: {selection: FeatureSelection}) {
  const {t} = useTranslation(['map', 'common']);
  const {projectId, panelAtom} = useMapState();
  const setPanel = useSetAtom(panelAtom);
  const {featureId, candidates} = selection;
  const {data, isError} = useStoredQuery({
    queryKey: ['featureDetails', featureId],
    tables: ['features', 'layers', 'schemas'],
    placeholderData: keepPreviousData,
    async read(sql) {
      const feature = await getFeature(sql, featureId);
      const layer = await layerTable.rows.get(sql, feature.layerId);
      return {feature, layer, fields: await listLayerFields(sql, layer)};
    },
  });
  // The read fails once a deleted feature has been purged.
  const isDeleted =
    isError || Boolean(data?.feature.deletedAt ?? data?.layer.deletedAt);
  useEffect(() => {
    if (isDeleted) {
      setPanel(TOOLBAR_PANEL);
    }
  }, [isDeleted, setPanel]);
  if (!data) {
    return <MapPanel footer={<Skeleton className="mx-5 mb-5 mt-2 h-28" />} />;
  }

  const {feature, layer, fields} = data;
  const getName = ({id, name}: FeatureSelection['candidates'][number]) =>
    (id === feature.id ? feature.name : name) || t('common:unnamedFeature');
  return (
    <MapPanel
      header={
        <PanelHeader
          title={getName(feature)}
          subtitle={
            layer.isLocked ? t('lockedLayer', {name: layer.name}) : layer.name
          }
          leading={<FeatureSymbol feature={feature} layer={layer} />}
          actions={<FeatureMenu feature={feature} isLocked={layer.isLocked} />}
        />
      }
      footer={<FeatureActions feature={feature} isLocked={layer.isLocked} />}>
      {candidates.length > 1 && (
        <ChipRow>
          {candidates.map(candidate => (
            <Chip
              isCompact
              key={candidate.id}
              role="radio"
              label={getName(candidate)}
              isSelected={candidate.id === featureId}
              onPress={() => setPanel({...selection, featureId: candidate.id})}
            />
          ))}
        </ChipRow>
      )}
      <FeatureMeasurements
        feature={feature}
        heightReference={layer.heightReference}
      />
      {feature.note !== '' && (
        <Text selectable className="px-5">
          {feature.note}
        </Text>
      )}
      <PhotoStrip projectId={projectId} featureId={feature.id} />
      <AttributeList fields={fields} attributes={feature.attributes} />
    </MapPanel>
  );
}
