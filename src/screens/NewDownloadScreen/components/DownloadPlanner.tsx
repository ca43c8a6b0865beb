import {useRef} from 'react';
import {View} from 'react-native';

import {MapPanel} from '@/components/layout/MapPanel';
import {mergeClassNames} from '@/components/mergeClassNames';
import {useIsLandscape} from '@/hooks/useIsLandscape';
import type {MapViewRef} from '@/map/types';
import type {TileSource} from '@/models/tileSource';

import {useDownloadArea} from '../hooks/useDownloadArea';
import {useDownloadPlan} from '../hooks/useDownloadPlan';
import {AreaMap} from './AreaMap';
import {DownloadFooter} from './DownloadFooter';
import {DownloadOptions} from './DownloadOptions';
import {SizeNotice} from './SizeNotice';

interface DownloadPlannerProps {
  projectId: string;
  sources: TileSource[];
  initialSourceId: string | undefined;
}

export function DownloadPlanner({
  projectId,
  sources,
  initialSourceId,
}: DownloadPlannerProps) {
  const isLandscape = useIsLandscape();
  const mapRef = useRef<MapViewRef>(null);
  const area = useDownloadArea(projectId, mapRef);
  const plan = useDownloadPlan(sources, initialSourceId, area.geometry);
  return (
    <View
      className={mergeClassNames('flex-1 bg-white', isLandscape && 'flex-row')}>
      <AreaMap
        projectId={projectId}
        mapRef={mapRef}
        area={area}
        notice={<SizeNotice plan={plan} />}
      />
      <MapPanel footer={<DownloadFooter area={area} plan={plan} />}>
        <DownloadOptions sources={sources} area={area} plan={plan} />
      </MapPanel>
    </View>
  );
}
