import type {MergeItem} from '@/archive/merge/previewMerge';
import {Row} from '@/components/rows/Row';

import {describeMergeItem} from '../describeMergeItem';

export function MergeItemRow({item}: {item: MergeItem}) {
  return <Row {...describeMergeItem(item)} />;
}
