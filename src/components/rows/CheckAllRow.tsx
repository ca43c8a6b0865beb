import ListChecks from 'lucide-react-native/icons/list-checks';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {colors} from '@/constants/theme';

import {CheckRow} from './CheckRow';

const MIN_ITEM_COUNT = 3;

interface CheckAllRowProps {
  itemCount: number;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** Ticks or unticks the list below it. A shorter list needs no such row, and gets none. */
export function CheckAllRow({
  itemCount,
  isChecked,
  onChange,
}: CheckAllRowProps) {
  const {t} = useTranslation('exporting');
  return itemCount < MIN_ITEM_COUNT ? null : (
    <CheckRow
      role="checkbox"
      label={t('all')}
      leading={
        <View className="w-8 items-center">
          <ListChecks size={22} color={colors.ink} />
        </View>
      }
      isChecked={isChecked}
      onPress={() => onChange(!isChecked)}
    />
  );
}
