import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { deviceServices } from './src/services/device';

function Rotapenny() {
  return <App services={deviceServices} />;
}

AppRegistry.registerComponent(name, () => Rotapenny);
