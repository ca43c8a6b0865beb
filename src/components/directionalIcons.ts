import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {I18nManager} from 'react-native';

// The layout direction changes only when the app restarts.
const {isRTL} = I18nManager.getConstants();

export const ArrowBack = isRTL ? ArrowRight : ArrowLeft;
export const ChevronBack = isRTL ? ChevronRight : ChevronLeft;
export const ChevronForward = isRTL ? ChevronLeft : ChevronRight;
