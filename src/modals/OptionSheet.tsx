import type {FlashListRef} from '@shopify/flash-list';
import {FlashList} from '@shopify/flash-list';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {NoMatches} from '@/components/feedback/NoMatches';
import type {Option} from '@/components/fields/Option';
import {SearchField} from '@/components/fields/SearchField';
import {CheckRow} from '@/components/rows/CheckRow';
import {matchesSearch} from '@/models/matchesSearch';

import type {SheetProps} from './BottomSheet';
import {BottomSheet} from './BottomSheet';
import {useActionAfterClose} from './useActionAfterClose';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 10;

interface OptionSheetProps<Value> extends SheetProps {
  title: string;
  options: Option<Value>[];
  value: Value | null | undefined;
  onSelect: (value: Value) => void;
}

/** Picks one option, and is searchable when the list is long. Keep it mounted while it closes. */
export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const {closeThenRun, onClosed} = useActionAfterClose(sheetProps.onClose);
  const isSearchable = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH;
  const listRef = useRef<FlashListRef<Option<Value>>>(null);
  const showChosenOption = () => {
    const index = options.findIndex(option => option.value === value);
    if (query === '' && index > 0) {
      void listRef.current?.scrollToIndex({index, viewPosition: 0.5});
    }
  };

  const renderOption = (option: Option<Value>) => (
    <CheckRow
      key={String(option.value)}
      role="radio"
      label={option.label}
      description={option.description}
      icon={option.icon}
      isChecked={option.value === value}
      hasDivider={false}
      onPress={() => closeThenRun(() => onSelect(option.value))}
    />
  );
  const handleClosed = () => {
    setQuery('');
    onClosed();
  };
  return (
    <BottomSheet {...sheetProps} isTall={isSearchable} onClosed={handleClosed}>
      {isSearchable ? (
        <>
          <SearchField
            className="mx-5 mb-2"
            label={t('actions.search')}
            value={query}
            onChangeText={setQuery}
          />
          <FlashList
            // Each search starts at its first match.
            key={query}
            ref={listRef}
            onLoad={showChosenOption}
            maintainVisibleContentPosition={{disabled: true}}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            data={options.filter(option =>
              matchesSearch(
                `${option.label} ${option.description ?? ''}`,
                query,
              ),
            )}
            renderItem={({item}) => renderOption(item)}
            ListEmptyComponent={<NoMatches query={query} />}
          />
        </>
      ) : (
        options.map(renderOption)
      )}
    </BottomSheet>
  );
}
