import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

/** Returns a function that leaves only the project list and the given project's map on the stack. */
export function useShowProject(): (projectId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    projectId =>
      navigation.reset({
        index: 1,
        routes: [{name: 'Projects'}, {name: 'Map', params: {projectId}}],
      }),
    [navigation],
  );
}
