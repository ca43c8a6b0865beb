import {useAtom} from 'jotai';
import Eraser from 'lucide-react-native/icons/eraser';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip} from '@/components/buttons/Chip';
import {ColorGrid} from '@/components/fields/ColorGrid';
import {GridChoice} from '@/components/fields/GridChoice';
import {MapPanel} from '@/components/layout/MapPanel';
import type {Pen} from '@/survey/drawing/shape';
import {countVertices} from '@/survey/drawing/shape';

import {useFinishDrawing} from '../../hooks/useFinishDrawing';
import {useMapState} from '../../mapState';
import {ChipRow} from '../ChipRow';
import {ToolFooter} from './ToolFooter';
import type {DrawingProps} from './ToolPanel';

const PEN_WIDTHS = [
  {name: 'thin', width: 2},
  {name: 'medium', width: 4},
  {name: 'thick', width: 8},
] as const;

export function SketchPanel({drawing}: DrawingProps) {
  const {t} = useTranslation('tools');
  const {penAtom, isErasingAtom} = useMapState();
  const [pen, setPen] = useAtom(penAtom);
  const [isErasing, setIsErasing] = useAtom(isErasingAtom);
  const finishDrawing = useFinishDrawing();
  const changePen = (changes: Partial<Pen>) => {
    setPen({...pen, ...changes});
    setIsErasing(false);
  };
  return (
    <MapPanel
      footer={
        <ToolFooter
          drawing={drawing}
          canFinish={countVertices(drawing.shape) > 0}
          onFinish={finishDrawing}
        />
      }>
      <ChipRow>
        <View className="shrink">
          <ColorGrid
            value={isErasing ? null : pen.color}
            onChange={color => changePen({color})}
          />
        </View>
      </ChipRow>
      <View className="flex-row flex-wrap items-center justify-between gap-2 px-5">
        <View role="radiogroup" className="flex-row gap-1.5">
          {PEN_WIDTHS.map(({name, width}) => (
            <GridChoice
              key={name}
              label={t(`sketch.${name}`)}
              isSelected={!isErasing && pen.width === width}
              onPress={() => changePen({width})}>
              <View
                className="w-7 -rotate-45 rounded-full"
                style={{height: width, backgroundColor: pen.color}}
              />
            </GridChoice>
          ))}
        </View>
        <Chip
          isCompact
          role="checkbox"
          icon={Eraser}
          label={t('sketch.eraser')}
          isSelected={isErasing}
          onPress={() => setIsErasing(!isErasing)}
        />
      </View>
    </MapPanel>
  );
}
