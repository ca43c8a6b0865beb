import MapPin from 'lucide-react-native/icons/map-pin';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Spline from 'lucide-react-native/icons/spline';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ChipGroup} from '@/components/fields/ChipGroup';
import {createLayer} from '@/database/layers';
import {useRuntime} from '@/hooks/useRuntime';
import type {GeometryClass} from '@/models/geometry';
import type {Layer} from '@/models/layer';

import type {SheetProps} from './BottomSheet';
import {NameSheet} from './NameSheet';

interface NewLayerSheetProps extends SheetProps {
  projectId: string;
  /** Without it the user chooses. */
  kind?: GeometryClass;
  onCreated?: (layer: Layer) => void;
}

export function NewLayerSheet({
  projectId,
  kind,
  onCreated,
  ...sheetProps
}: NewLayerSheetProps) {
  const {t} = useTranslation(['layers', 'common']);
  const {database} = useRuntime();
  const [chosenKind, setChosenKind] = useState<GeometryClass>('point');
  const submitLayer = async (name: string) => {
    const layer = await database.write(transaction =>
      createLayer(transaction, projectId, {name, kind: kind ?? chosenKind}),
    );
    onCreated?.(layer);
  };
  return (
    <NameSheet
      {...sheetProps}
      title={t('newLayer')}
      label={t('layerName')}
      submitLabel={t('common:actions.create')}
      onSubmit={submitLayer}>
      {kind === undefined && (
        <ChipGroup<GeometryClass>
          label={t('geometry')}
          options={[
            {value: 'point', label: t('kinds.point'), icon: MapPin},
            {value: 'line', label: t('kinds.line'), icon: Spline},
            {value: 'polygon', label: t('kinds.polygon'), icon: Pentagon},
          ]}
          value={chosenKind}
          onChange={setChosenKind}
        />
      )}
    </NameSheet>
  );
}
