import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';

import {IconButton} from '@/components/buttons/IconButton';
import {mergeClassNames} from '@/components/mergeClassNames';
import {colors} from '@/constants/theme';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  className?: string;
}

export function SearchField({
  label,
  className,
  ...inputProps
}: SearchFieldProps) {
  const {t} = useTranslation();
  return (
    <View
      className={mergeClassNames(
        'min-h-[52px] flex-row items-center rounded-full border border-input-border bg-white ps-4',
        className,
      )}>
      <Search size={20} color={colors.secondary} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.placeholder}
        maxFontSizeMultiplier={1.5}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        className="min-w-0 flex-1 px-2.5 py-3 font-medium text-[17px] text-ink"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          label={t('actions.clear')}
          color={colors.secondary}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
