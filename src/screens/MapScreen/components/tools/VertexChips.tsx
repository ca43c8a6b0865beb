import GitCommitHorizontal from 'lucide-react-native/icons/git-commit-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import {Chip} from '@/components/buttons/Chip';
import {
  deletePath,
  deleteVertex,
  insertMidpoint,
} from '@/survey/drawing/editShape';
import type {VertexAddress} from '@/survey/drawing/shape';

import {useMapActions} from '../../hooks/useMapActions';
import {useMapState} from '../../mapState';
import {HeightChip} from './HeightChip';
import type {DrawingProps} from './ToolPanel';

/** The actions on the selected vertex. */
export function VertexChips({
  drawing,
  address,
}: DrawingProps & {address: VertexAddress}) {
  const {t} = useTranslation(['tools', 'common']);
  const {session} = useMapState();
  const {focusVertex} = useMapActions();
  const {paths} = drawing.shape;
  const {pathIndex, vertexIndex} = address;
  const {vertices, isHole} = paths[pathIndex];
  const hasNextSegment =
    vertexIndex < vertices.length - 1 ||
    (drawing.toolName === 'area' && vertices.length >= 3);
  return (
    <>
      <Chip
        isCompact
        icon={Trash}
        label={t('common:actions.delete')}
        onPress={() =>
          session.edit(shape => deleteVertex(shape, address), null)
        }
      />
      <Chip
        isCompact
        icon={GitCommitHorizontal}
        label={t('vertex.insert')}
        isDisabled={!hasNextSegment}
        onPress={() => {
          session.edit(shape => insertMidpoint(shape, address));
          focusVertex({pathIndex, vertexIndex: vertexIndex + 1});
        }}
      />
      <HeightChip drawing={drawing} />
      {paths.length > 1 && vertices.length > 1 && (
        <Chip
          isCompact
          icon={Trash}
          label={isHole ? t('deleteHole') : t('deletePart')}
          onPress={() =>
            session.edit(shape => deletePath(shape, pathIndex), null)
          }
        />
      )}
    </>
  );
}
