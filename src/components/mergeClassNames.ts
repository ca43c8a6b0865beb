import type {ClassValue} from 'clsx';
import {clsx} from 'clsx';
import {extendTailwindMerge} from 'tailwind-merge';

import {fonts, fontSizes, radii} from '@/constants/theme';

const mergeTailwindClasses = extendTailwindMerge({
  override: {classGroups: {'font-weight': [{font: Object.keys(fonts)}]}},
  extend: {
    theme: {borderRadius: Object.keys(radii)},
    classGroups: {'font-size': [{text: Object.keys(fontSizes)}]},
  },
});

/** Joins class names; of two that set the same property, the later wins. */
export function mergeClassNames(...classNames: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classNames));
}
