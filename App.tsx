import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {ErrorBoundary} from '@/components/feedback/ErrorBoundary';
import {ToastHost} from '@/components/feedback/ToastHost';
import {RuntimeProvider} from '@/components/RuntimeProvider';
import {useAppStartUp} from '@/hooks/useAppStartUp';
import {Navigation} from '@/navigation/Navigation';
import {RecoveryScreen} from '@/screens/RecoveryScreen';
import {SplashScreen} from '@/screens/SplashScreen';
import type {DeviceServices} from '@/services/DeviceServices';

import './global.css';

interface AppProps {
  services: DeviceServices;
}

function AppContent({services}: AppProps) {
  const {startUp, restart} = useAppStartUp(services);
  if (startUp.status === 'starting') {
    return <SplashScreen />;
  }
  if (startUp.status === 'failed') {
    return (
      <RecoveryScreen
        services={services}
        error={startUp.error}
        restart={restart}
      />
    );
  }
  return (
    <RuntimeProvider runtime={startUp.runtime} restart={restart}>
      <Navigation />
      <ToastHost />
    </RuntimeProvider>
  );
}

export default function App({services}: AppProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar barStyle="dark-content" />
        <ErrorBoundary>
          <AppContent services={services} />
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
