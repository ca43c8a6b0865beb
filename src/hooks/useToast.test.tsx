import {act, renderHook} from '@testing-library/react-native';
import i18next from 'i18next';

import {initializeTranslations} from '@/locales/translations';

import {useToast} from './useToast';

it('keeps its functions when the language changes', async () => {
  await initializeTranslations();
  const {result, rerender} = renderHook(useToast);
  const firstActions = result.current;
  await act(() => i18next.changeLanguage('de'));
  rerender(undefined);
  expect(result.current).toBe(firstActions);
});
