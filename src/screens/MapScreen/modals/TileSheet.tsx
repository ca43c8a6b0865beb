import {Pressable, View} from 'react-native';

import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';
import type {SheetAction} from '@/modals/ActionSheet';
import type {SheetProps} from '@/modals/BottomSheet';
import {BottomSheet} from '@/modals/BottomSheet';
import {useActionAfterClose} from '@/modals/useActionAfterClose';

import {
  MAX_TILE_FONT_SCALE,
  useTileColumnCount,
} from '../hooks/useTileColumnCount';

interface TileSheetProps extends SheetProps {
  title: string;
  actions: Pick<SheetAction, 'label' | 'icon' | 'onPress'>[];
}

/** A grid of actions, large enough for gloves. */
export function TileSheet({actions, ...sheetProps}: TileSheetProps) {
  const {closeThenRun, onClosed} = useActionAfterClose(sheetProps.onClose);
  const columnCount = useTileColumnCount(actions.map(({label}) => label));
  return (
    <BottomSheet {...sheetProps} onClosed={onClosed}>
      <View className="flex-row flex-wrap px-4">
        {actions.map(({label, icon: Icon, onPress}) => (
          <View
            key={label}
            className="p-1"
            style={{width: `${Math.floor(1000 / columnCount) / 10}%`}}>
            <Pressable
              role="button"
              aria-label={label}
              onPress={() => closeThenRun(onPress)}
              className="grow items-center gap-1 rounded-card bg-page px-1 pb-2.5 pt-3.5 active:bg-brand-tint">
              <Icon size={28} color={colors.brand} />
              <Text
                maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
                className="max-w-full text-center font-semibold text-small leading-[18px]">
                {label}
              </Text>
            </Pressable>
          </View>
        ))}
      </View>
    </BottomSheet>
  );
}
