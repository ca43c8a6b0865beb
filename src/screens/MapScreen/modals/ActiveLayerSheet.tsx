import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {LayerSymbol} from '@/components/features/LayerSymbol';
import {CheckRow} from '@/components/rows/CheckRow';
import {Row} from '@/components/rows/Row';
import {useLayers} from '@/hooks/useLayers';
import {useStoredMutation} from '@/hooks/useStoredMutation';
import type {SheetProps} from '@/modals/BottomSheet';
import {BottomSheet} from '@/modals/BottomSheet';
import {NewLayerSheet} from '@/modals/NewLayerSheet';
import {useActionAfterClose} from '@/modals/useActionAfterClose';
import type {CaptureTarget} from '@/survey/drawing/activeLayers';
import {
  acceptsCapture,
  getTargetGeometryClass,
} from '@/survey/drawing/activeLayers';
import {setActiveLayer} from '@/survey/drawing/ensureCaptureLayer';

import {useActiveLayer} from '../hooks/useActiveLayer';
import {useMapState} from '../mapState';

export function ActiveLayerSheet({
  target,
  ...sheetProps
}: SheetProps & {target: CaptureTarget}) {
  const {t} = useTranslation(['map', 'layers']);
  const {projectId} = useMapState();
  const {data: layers = []} = useLayers(projectId);
  const activeLayer = useActiveLayer(target);
  const [isCreating, setIsCreating] = useState(false);
  const {closeThenRun, onClosed} = useActionAfterClose(sheetProps.onClose);
  const {mutate: selectLayer} = useStoredMutation(
    (transaction, layerId: string) =>
      setActiveLayer(transaction, projectId, target, layerId),
    sheetProps.onClose,
  );
  const kind = getTargetGeometryClass(target);
  return (
    <>
      <BottomSheet
        {...sheetProps}
        title={t('activeLayer.title')}
        onClosed={onClosed}>
        {layers
          .filter(layer => layer.kind === kind || layer.kind === 'mixed')
          .reverse()
          .map(layer => {
            const isDisabled = !acceptsCapture(layer, target);
            const reason = layer.isLocked
              ? t('locked')
              : t('heightReferences.ellipsoidal');
            return (
              <CheckRow
                key={layer.id}
                role="radio"
                label={layer.name}
                description={isDisabled ? reason : undefined}
                leading={<LayerSymbol layer={layer} />}
                isChecked={layer.id === activeLayer?.id}
                isDisabled={isDisabled}
                onPress={() => selectLayer(layer.id)}
              />
            );
          })}
        <Row
          icon={Plus}
          label={t('layers:newLayer')}
          trailing={null}
          hasDivider={false}
          onPress={() => closeThenRun(() => setIsCreating(true))}
        />
      </BottomSheet>
      <NewLayerSheet
        projectId={projectId}
        kind={kind}
        isVisible={isCreating}
        onClose={() => setIsCreating(false)}
        onCreated={layer => selectLayer(layer.id)}
      />
    </>
  );
}
