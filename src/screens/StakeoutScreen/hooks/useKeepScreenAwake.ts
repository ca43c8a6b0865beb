import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';

import {useRuntime} from '@/hooks/useRuntime';

export function useKeepScreenAwake(): void {
  const {keepAwake} = useRuntime().services;
  useFocusEffect(
    useCallback(() => {
      keepAwake.setScreenAwake(true);
      return () => keepAwake.setScreenAwake(false);
    }, [keepAwake]),
  );
}
