import { AppRegistry } from 'react-native';
import { name as componentName } from './app.json';
import { App } from './src/app/App';
import { getRuntime } from './src/app/runtime';
import { createNativeServices } from './src/native';
import { registerAlertTasks } from './src/native/schedule/alerts';
import { handleAlertEvent } from './src/store/schedule/sagas';

// NativeWind compiles this into a package without declared side effects, so tree shaking would drop an import.
require('./global.css');

const services = createNativeServices();

function Window(windowProps) {
  return <App services={services} {...windowProps} />;
}

AppRegistry.registerComponent(componentName, () => Window);

registerAlertTasks(async event => {
  const { runSaga, startup } = getRuntime(services);
  await startup;
  await runSaga(handleAlertEvent, event).toPromise();
});
