import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import SyncQuestions from './src/components/account/SyncQuestions';
import { SheetOverlayContext } from './src/components/common/Sheet';
import CrashGuard from './src/components/shell/CrashGuard';
import Messages from './src/components/shell/Messages';
import OpenGate from './src/components/shell/OpenGate';
import Themed from './src/components/shell/Themed';
import { ServicesContext } from './src/hooks/useServices';
import RootRouter from './src/navigation/RootRouter';
import type { Services } from './src/services';
import { storeFor } from './src/store/createStore';

interface Props {
  services: Services;
}

const OVER_SHEETS = <Messages atTop />;

export default function App({ services }: Props) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="light-content" />
        <ServicesContext value={services}>
          <Provider store={storeFor(services)}>
            <Themed>
              <CrashGuard>
                <OpenGate>
                  <SheetOverlayContext value={OVER_SHEETS}>
                    <RootRouter />
                    <SyncQuestions />
                  </SheetOverlayContext>
                </OpenGate>
              </CrashGuard>
              <Messages />
            </Themed>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
