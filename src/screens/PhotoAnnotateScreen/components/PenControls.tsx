import PenLine from 'lucide-react-native/icons/pen-line';
import Type from 'lucide-react-native/icons/type';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {GridChoice} from '@/components/fields/GridChoice';
import {colors} from '@/constants/theme';

import type {Pen} from '../annotations';
import {PEN_COLORS} from '../annotations';

export type Tool = 'pen' | 'text';

const TOOLS = [
  ['pen', PenLine],
  ['text', Type],
] as const;

const WIDTH_SAMPLES = [
  ['thin', 'h-0.5'],
  ['medium', 'h-1.5'],
  ['thick', 'h-2.5'],
] as const;

const COLOR_NAMES = Object.keys(PEN_COLORS) as Pen['color'][];

interface PenControlsProps {
  tool: Tool;
  pen: Pen;
  onToolChange: (tool: Tool) => void;
  onPenChange: (pen: Pen) => void;
}

export function PenControls({
  tool,
  pen,
  onToolChange,
  onPenChange,
}: PenControlsProps) {
  const {t} = useTranslation('photos', {keyPrefix: 'annotate'});
  return (
    <>
      <View className="flex-row justify-between">
        <View
          role="radiogroup"
          aria-label={t('tool')}
          className="flex-row gap-2">
          {TOOLS.map(([name, Icon]) => (
            <GridChoice
              isOnDark
              key={name}
              label={t(name)}
              isSelected={tool === name}
              onPress={() => onToolChange(name)}>
              <Icon size={22} color={colors.white} />
            </GridChoice>
          ))}
        </View>
        <View
          role="radiogroup"
          aria-label={t('width')}
          className="flex-row gap-2">
          {WIDTH_SAMPLES.map(([width, heightClassName]) => (
            <GridChoice
              isOnDark
              key={width}
              label={t(`widths.${width}`)}
              isSelected={pen.width === width}
              onPress={() => onPenChange({...pen, width})}>
              <View
                className={`w-6 rounded-full bg-white ${heightClassName}`}
              />
            </GridChoice>
          ))}
        </View>
      </View>
      <View
        role="radiogroup"
        aria-label={t('color')}
        className="flex-row justify-between">
        {COLOR_NAMES.map(color => (
          <GridChoice
            isOnDark
            key={color}
            label={t(`colors.${color}`)}
            isSelected={pen.color === color}
            onPress={() => onPenChange({...pen, color})}>
            <View
              className="h-9 w-9 rounded-full border border-input-border"
              style={{backgroundColor: PEN_COLORS[color]}}
            />
          </GridChoice>
        ))}
      </View>
    </>
  );
}
