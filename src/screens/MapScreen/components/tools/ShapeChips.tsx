import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Spline from 'lucide-react-native/icons/spline';
import SquareDot from 'lucide-react-native/icons/square-dot';
import {useTranslation} from 'react-i18next';

import {Chip} from '@/components/buttons/Chip';
import {startPath} from '@/survey/drawing/editShape';
import {listVertexAddresses} from '@/survey/drawing/shape';

import {useMapActions} from '../../hooks/useMapActions';
import {useMapState} from '../../mapState';
import type {DrawingProps} from './ToolPanel';
import {WalkChip} from './WalkChip';

/** The actions on a whole line or area. */
export function ShapeChips({
  drawing: {shape, toolName},
  isComplete,
}: DrawingProps & {isComplete: boolean}) {
  const {t} = useTranslation('tools');
  const {session} = useMapState();
  const {focusVertex} = useMapActions();
  const lastAddress = listVertexAddresses(shape).at(-1);
  return (
    <>
      <WalkChip />
      <Chip
        isCompact
        icon={Spline}
        label={t('editPoints')}
        isDisabled={!lastAddress}
        onPress={() => lastAddress && focusVertex(lastAddress)}
      />
      {toolName === 'area' && (
        <Chip
          isCompact
          icon={SquareDot}
          label={t('addHole')}
          isDisabled={!isComplete}
          onPress={() => session.edit(current => startPath(current, 'hole'))}
        />
      )}
      {(toolName === 'area' || toolName === 'route') && (
        <Chip
          isCompact
          icon={CopyPlus}
          label={t('addPart')}
          isDisabled={!isComplete}
          onPress={() => session.edit(current => startPath(current, 'part'))}
        />
      )}
    </>
  );
}
