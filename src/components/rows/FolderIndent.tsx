import Folder from 'lucide-react-native/icons/folder';
import {View} from 'react-native';

import {colors} from '@/constants/theme';

const INDENT_WIDTH = 20;
// Deeper folders share the last indent, so their names keep room on a narrow phone.
const MAX_INDENT_COUNT = 4;

/** The folder icon at the start of a row, indented by the folder's depth. */
export function FolderIndent({depth}: {depth: number}) {
  return (
    <View
      style={{marginStart: Math.min(depth, MAX_INDENT_COUNT) * INDENT_WIDTH}}>
      <Folder size={22} color={colors.brand} fill={colors.brandTint} />
    </View>
  );
}
