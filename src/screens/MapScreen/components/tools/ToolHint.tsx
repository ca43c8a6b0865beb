import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {toastAtom} from '@/atoms/toast';
import {Notice} from '@/components/feedback/Notice';
import {usePositionCapture} from '@/hooks/usePositionCapture';
import {getLastPath} from '@/survey/drawing/shape';
import {findSelfIntersections} from '@/survey/drawing/tools/areaTool';

import {useMapState} from '../../mapState';
import type {DrawingProps} from './ToolPanel';

/** Says what to do next, or what is wrong. It floats under the crosshair, so the panel keeps its height. */
export function ToolHint({drawing: {toolName, shape}}: DrawingProps) {
  const {t} = useTranslation('tools');
  const {projectId, walkIntervalAtom} = useMapState();
  // The map's toast takes the same place.
  const hasToast = useAtomValue(toastAtom) !== null;
  const isWalking = useAtomValue(walkIntervalAtom) !== null;
  const {blockedReason} = usePositionCapture(projectId);
  const {vertices, isHole} = getLastPath(shape);

  const findWarning = () => {
    if (isWalking && blockedReason !== null) {
      return blockedReason;
    }
    return toolName === 'area' && findSelfIntersections(shape).length > 0
      ? t('selfIntersection.title')
      : null;
  };
  const findHint = () => {
    if (isWalking) {
      return t('hints.walk');
    }
    if (toolName === 'circle' && shape.radiusM === undefined) {
      return vertices.length === 0 ? t('hints.center') : t('hints.radius');
    }
    if (vertices.length > 0) {
      return null;
    }
    if (shape.paths.length > 1) {
      return isHole ? t('hints.hole') : t('hints.part');
    }
    return toolName === 'sketch' ? t('hints.sketch') : t('hints.place');
  };

  const warning = findWarning();
  const message = warning ?? findHint();
  return (
    message !== null &&
    !hasToast && (
      <View
        pointerEvents="none"
        className="absolute bottom-[72px] end-[76px] start-3 max-w-sm">
        <Notice tone={warning ? 'warning' : 'info'} message={message} />
      </View>
    )
  );
}
