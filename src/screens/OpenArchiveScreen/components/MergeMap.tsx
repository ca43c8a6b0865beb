import {useMemo} from 'react';

import type {MergePreview} from '@/archive/merge/previewMerge';
import {MapThumbnail} from '@/map/MapThumbnail';
import type {MapShape} from '@/map/types';
import type {Feature} from '@/models/feature';

import {GROUP_COLORS, listGroupItems, MERGE_GROUPS} from '../mergeGroups';

const MAX_SHAPE_COUNT_PER_GROUP = 500;

function listShapes(preview: MergePreview): MapShape[] {
  return MERGE_GROUPS.flatMap(group =>
    listGroupItems(preview, group)
      .slice(0, MAX_SHAPE_COUNT_PER_GROUP)
      .flatMap(({entity}, index) => {
        const {geometry} = entity as Partial<Feature>;
        const style = {color: GROUP_COLORS[group], fillOpacity: 0.25};
        return geometry ? [{id: `${group}/${index}`, geometry, style}] : [];
      }),
  );
}

interface MergeMapProps {
  projectId: string;
  preview: MergePreview;
  className: string;
}

/** The changed features in the colours of their groups, or the project when no feature changes. */
export function MergeMap({projectId, preview, className}: MergeMapProps) {
  const shapes = useMemo(() => listShapes(preview), [preview]);
  return (
    <MapThumbnail
      className={className}
      projectId={projectId}
      shapes={shapes}
      showsFeatures={shapes.length === 0}
    />
  );
}
