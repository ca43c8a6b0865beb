import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

/** Goes back once `isDone`, after the render that lets a guard against leaving the screen see it too. */
export function useLeaveScreen(isDone: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (isDone) {
      navigation.goBack();
    }
  }, [isDone, navigation]);
}
