import './global.css';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { handleNotificationEvent } from './src/actions/handleNotificationEvent';
import { App } from './src/App';
import { createDeviceServices } from './src/device/createDeviceServices';

const services = createDeviceServices();

// Android can start this file without an activity, so the handler is registered outside React.
services.notifications.setBackgroundHandler(event => handleNotificationEvent(services, event));

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
