import {useMemo, useState} from 'react';

export interface RowSelection {
  /** In table order. A row that a filter hides is not among them. */
  selectedRowIds: number[];
  isSelected: (rowId: number) => boolean;
  toggleRow: (rowId: number) => void;
  selectAll: () => void;
  clear: () => void;
}

export function useRowSelection(rowIds: number[]): RowSelection {
  const [markedRowIds, setMarkedRowIds] = useState(new Set<number>());
  const selectedRowIds = useMemo(
    () =>
      markedRowIds.size > 0 ? rowIds.filter(id => markedRowIds.has(id)) : [],
    [markedRowIds, rowIds],
  );
  return {
    selectedRowIds,
    isSelected: rowId => markedRowIds.has(rowId),
    toggleRow: rowId =>
      setMarkedRowIds(current => {
        const next = new Set(current);
        return next.delete(rowId) ? next : next.add(rowId);
      }),
    selectAll: () => setMarkedRowIds(new Set(rowIds)),
    clear: () => setMarkedRowIds(new Set()),
  };
}
