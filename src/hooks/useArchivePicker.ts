import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';

import {useRuntime} from './useRuntime';

/** Returns a function that lets the user pick a project archive or a backup, and opens it. */
export function useArchivePicker(): () => void {
  const {documents} = useRuntime().services;
  const navigation = useNavigation();
  return useMutation({
    mutationFn: () => documents.pick({allowsMultiple: false}),
    onSuccess([document]) {
      if (document) {
        navigation.navigate('OpenArchive', {document});
      }
    },
  }).mutate;
}
