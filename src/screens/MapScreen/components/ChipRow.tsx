import ChevronsDownUp from 'lucide-react-native/icons/chevrons-down-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type {PropsWithChildren} from 'react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {IconButton} from '@/components/buttons/IconButton';
import {mergeClassNames} from '@/components/mergeClassNames';
import {useIsLandscape} from '@/hooks/useIsLandscape';

/** One scrolling row in portrait, so the panel stays low, with a button that shows all chips. It wraps in the side panel. */
export function ChipRow({children}: PropsWithChildren) {
  const {t} = useTranslation('map');
  const isLandscape = useIsLandscape();
  const [isExpanded, setIsExpanded] = useState(false);
  const [rowWidth, setRowWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const wraps = isLandscape || isExpanded;
  const canExpand = !isLandscape && (isExpanded || contentWidth > rowWidth);
  return (
    <View
      className="flex-row items-start"
      onLayout={event => setRowWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        horizontal
        scrollEnabled={!wraps}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={setContentWidth}
        contentContainerClassName={mergeClassNames(
          'gap-1.5 px-5',
          canExpand && 'pe-2',
          wraps && 'w-full flex-wrap',
        )}>
        {children}
      </ScrollView>
      {canExpand && (
        <View className="border-s border-divider pe-2">
          <IconButton
            icon={isExpanded ? ChevronsDownUp : Ellipsis}
            label={isExpanded ? t('showFewer') : t('showAll')}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
    </View>
  );
}
