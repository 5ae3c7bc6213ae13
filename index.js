import { AppRegistry } from 'react-native';
import { name as componentName } from './app.json';
import './global.css';
import { App } from './src/app/App';
import { createNativeServices } from './src/native';

const services = createNativeServices();

function Window(windowProps) {
  return <App services={services} {...windowProps} />;
}

AppRegistry.registerComponent(componentName, () => Window);
