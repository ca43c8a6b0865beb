import {Pressable, View} from 'react-native';

import {mergeClassNames} from '@/components/mergeClassNames';
import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';
import {useIsLandscape} from '@/hooks/useIsLandscape';
import {useIsNarrow} from '@/hooks/useIsNarrow';
import type {SheetAction} from '@/modals/ActionSheet';
import type {SheetProps} from '@/modals/BottomSheet';
import {BottomSheet} from '@/modals/BottomSheet';
import {useActionAfterClose} from '@/modals/useActionAfterClose';

interface TileSheetProps extends SheetProps {
  title: string;
  actions: Pick<SheetAction, 'label' | 'icon' | 'onPress'>[];
}

/** A grid of actions, large enough for gloves. */
export function TileSheet({actions, ...sheetProps}: TileSheetProps) {
  const {closeThenRun, onClosed} = useActionAfterClose(sheetProps.onClose);
  const isLandscape = useIsLandscape();
  const isNarrow = useIsNarrow();
  return (
    <BottomSheet {...sheetProps} onClosed={onClosed}>
      <View className="flex-row flex-wrap px-4">
        {actions.map(({label, icon: Icon, onPress}) => (
          <View
            key={label}
            className={mergeClassNames('p-1', isLandscape ? 'w-1/4' : 'w-1/3')}>
            <Pressable
              role="button"
              aria-label={label}
              onPress={() => closeThenRun(onPress)}
              className="min-h-[84px] grow items-center gap-1.5 rounded-card bg-page px-1 pb-2 pt-4 active:bg-brand-tint">
              <Icon size={28} color={colors.brand} />
              <Text
                maxFontSizeMultiplier={1.4}
                className={mergeClassNames(
                  'max-w-full text-center font-semibold',
                  isNarrow ? 'text-caption' : 'text-small leading-[18px]',
                )}>
                {label}
              </Text>
            </Pressable>
          </View>
        ))}
      </View>
    </BottomSheet>
  );
}
