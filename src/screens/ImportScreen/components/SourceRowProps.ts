import type {SourceChoices} from '@/formats/import/ImportSource';
import type {SourcePreview} from '@/formats/import/previewSource';

export interface SourceRowProps {
  preview: SourcePreview;
  onChange: (changes: SourceChoices) => void;
}
