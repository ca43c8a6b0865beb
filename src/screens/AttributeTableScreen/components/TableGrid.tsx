import {StackActions, useNavigation} from '@react-navigation/native';
import type {FlashListRef} from '@shopify/flash-list';
import {FlashList} from '@shopify/flash-list';
import {useEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

import type {TableRow, TableSort} from '@/database/features/tableQuery';
import {useIsRightToLeft} from '@/hooks/useIsRightToLeft';

import type {RowSelection} from '../hooks/useRowSelection';
import type {TableRows} from '../hooks/useTableRows';
import {getTablePage} from '../hooks/useTableRows';
import type {Column, TableView} from '../tableView';
import {FeatureRow} from './FeatureRow';
import {HeaderRow} from './HeaderRow';
import {CHECKBOX_WIDTH} from './PinnedCells';

// FlashList lays out every item that it is given, so the list doubles only as its end comes near.
const INITIAL_LISTED_COUNT = 2000;

interface TableGridProps {
  projectId: string;
  columns: Column[];
  rows: TableRows;
  view: TableView;
  selection: RowSelection;
  onSort: (sort: TableSort | undefined) => void;
}

export function TableGrid({
  projectId,
  columns,
  rows,
  view,
  selection,
  onSort,
}: TableGridProps) {
  const navigation = useNavigation();
  const isRightToLeft = useIsRightToLeft();
  const listRef = useRef<FlashListRef<number>>(null);
  const pinnedOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(
    ({contentOffset, contentSize, layoutMeasurement}) => {
      // The offset is measured from the left edge in both layout directions.
      const startOffset = isRightToLeft
        ? contentSize.width - layoutMeasurement.width
        : 0;
      pinnedOffset.set(contentOffset.x - startOffset);
    },
  );

  const [listedCount, setListedCount] = useState(INITIAL_LISTED_COUNT);
  const listedRowIds = useMemo(
    () => rows.rowIds.slice(0, listedCount),
    [listedCount, rows.rowIds],
  );
  const extendList = () => {
    if (listedCount < rows.rowIds.length) {
      setListedCount(listedCount * 2);
    }
  };

  const viewKey = JSON.stringify(view);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
    setListedCount(INITIAL_LISTED_COUNT);
  }, [viewKey]);

  const openRow = ({id: featureId, rowId, hasGeometry}: TableRow) => {
    if (selection.selectedRowIds.length > 0) {
      selection.toggleRow(rowId);
    } else if (hasGeometry) {
      const request = {type: 'showFeature', featureId};
      navigation.dispatch(StackActions.popTo('Map', {projectId, request}));
    } else {
      navigation.navigate('FeatureEditor', {projectId, subject: {featureId}});
    }
  };
  const minWidth = columns.reduce(
    (sum, column) => sum + column.width,
    CHECKBOX_WIDTH,
  );
  return (
    <Animated.ScrollView
      horizontal
      persistentScrollbar
      bounces={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      contentContainerStyle={styles.content}
      onScroll={handleScroll}>
      <View className="grow" style={{minWidth}}>
        <HeaderRow
          columns={columns}
          pinnedOffset={pinnedOffset}
          sort={view.sort}
          onSort={onSort}
          selection={selection}
          matchCount={rows.matchCount}
        />
        <FlashList
          ref={listRef}
          data={listedRowIds}
          onEndReached={extendList}
          onEndReachedThreshold={10}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{disabled: true}}
          renderItem={({item: rowId, index}) => (
            <FeatureRow
              page={getTablePage(rows, index)}
              rowId={rowId}
              columns={columns}
              pinnedOffset={pinnedOffset}
              isSelected={selection.isSelected(rowId)}
              onToggle={() => selection.toggleRow(rowId)}
              onOpen={openRow}
            />
          )}
        />
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1}});
