import type {LucideIcon} from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import DecimalsArrowRight from 'lucide-react-native/icons/decimals-arrow-right';
import Hash from 'lucide-react-native/icons/hash';
import List from 'lucide-react-native/icons/list';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import Type from 'lucide-react-native/icons/type';

import type {FieldType} from '@/models/attributeSchema';

export const FIELD_TYPE_ICONS: Record<FieldType, LucideIcon> = {
  text: Type,
  integer: Hash,
  decimal: DecimalsArrowRight,
  date: Calendar,
  boolean: ToggleRight,
  list: List,
};
