import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { deviceServices } from './src/services/device';
import { refreshInBackground } from './src/services/device/backgroundRefresh';
import { storeFor } from './src/store/createStore';

function Rotapenny() {
  return <App services={deviceServices} />;
}

AppRegistry.registerComponent(name, () => Rotapenny);
refreshInBackground(() => storeFor(deviceServices).catchUp());
