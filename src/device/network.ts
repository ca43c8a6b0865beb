import NetInfo from '@react-native-community/netinfo';

import type {NetworkService} from '@/services/NetworkService';

export function createNetworkService(): NetworkService {
  // By default netinfo polls a Google host on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    watchConnection: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
