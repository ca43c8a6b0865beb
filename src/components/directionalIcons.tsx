import type {LucideIcon, LucideProps} from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {forwardRef} from 'react';

import {useIsRightToLeft} from '@/hooks/useIsRightToLeft';

// `LucideIcon` is the type of a `forwardRef` component.
function createDirectionalIcon(
  LeftToRightIcon: LucideIcon,
  RightToLeftIcon: LucideIcon,
): LucideIcon {
  return forwardRef(function DirectionalIcon(props: LucideProps, _ref) {
    const Icon = useIsRightToLeft() ? RightToLeftIcon : LeftToRightIcon;
    return <Icon {...props} />;
  });
}

export const ArrowBack = createDirectionalIcon(ArrowLeft, ArrowRight);
export const ChevronBack = createDirectionalIcon(ChevronLeft, ChevronRight);
export const ChevronForward = createDirectionalIcon(ChevronRight, ChevronLeft);
export const UndoIcon = createDirectionalIcon(Undo2, Redo2);
export const RedoIcon = createDirectionalIcon(Redo2, Undo2);
