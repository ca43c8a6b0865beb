import {useAtom} from 'jotai';

import type {TableColumn} from '@/database/features/tableQuery';

import type {TableView} from '../tableView';
import {tableViewsAtom} from '../tableView';

const INITIAL_VIEW: TableView = {filters: [], search: ''};

/** The layer's sort, filters and search, without those on a field that was deleted or changed its type. */
export function useTableView(
  layerId: string,
  columns: TableColumn[],
): [TableView, (changes: Partial<TableView>) => void] {
  const [views, setViews] = useAtom(tableViewsAtom);
  const {sort, filters, search} = views[layerId] ?? INITIAL_VIEW;
  const hasColumn = ({column}: {column: TableColumn}) =>
    columns.some(({key, type}) => key === column.key && type === column.type);
  const view = {
    sort: sort && hasColumn(sort) ? sort : undefined,
    filters: filters.filter(hasColumn),
    search,
  };
  return [
    view,
    changes => setViews({...views, [layerId]: {...view, ...changes}}),
  ];
}
