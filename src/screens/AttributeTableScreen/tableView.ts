import {atom} from 'jotai';

import type {
  TableColumn,
  TableFilter,
  TableSort,
} from '@/database/features/tableQuery';

export interface Column extends TableColumn {
  name: string;
  options: string[];
  width: number;
}

export interface TableView {
  sort?: TableSort;
  filters: TableFilter[];
  search: string;
}

// These outlive the screen, so a user who jumps to the map comes back to the same rows.
export const lastLayerIdAtom = atom<string | null>(null);
export const tableViewsAtom = atom<Record<string, TableView | undefined>>({});
