import {useLocale} from '@react-navigation/native';

/** The direction of the layout on screen, which `Navigation` takes from `LocaleService`. */
export function useIsRightToLeft(): boolean {
  return useLocale().direction === 'rtl';
}
