import MoveVertical from 'lucide-react-native/icons/move-vertical';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '@/components/buttons/Chip';
import {setVertexHeight} from '@/survey/drawing/editShape';
import {getVertex, listVertexAddresses} from '@/survey/drawing/shape';

import {useMapState} from '../../mapState';
import {LengthSheet} from '../../modals/LengthSheet';
import type {DrawingProps} from './ToolPanel';

const HEIGHT_RANGE_M = {minimum: -9000, maximum: 9000};

/** Sets the height of the selected vertex, or else of the last one. */
export function HeightChip({drawing}: DrawingProps) {
  const {t} = useTranslation(['tools', 'map']);
  const {session} = useMapState();
  const [isTyping, setIsTyping] = useState(false);
  const {shape, selectedVertex, heightReference} = drawing;
  const address = selectedVertex ?? listVertexAddresses(shape).at(-1);
  return (
    <>
      <Chip
        isCompact
        icon={MoveVertical}
        label={t('vertex.height')}
        isDisabled={!address}
        onPress={() => setIsTyping(true)}
      />
      {address && (
        <LengthSheet
          isVisible={isTyping}
          onClose={() => setIsTyping(false)}
          title={t('vertex.heightTitle', {number: address.vertexIndex + 1})}
          label={t(`map:heightReferences.${heightReference}`)}
          initialValueM={getVertex(shape, address).position[2]}
          rangeM={HEIGHT_RANGE_M}
          isOptional
          onSubmit={heightM =>
            session.edit(current => setVertexHeight(current, address, heightM))
          }
        />
      )}
    </>
  );
}
