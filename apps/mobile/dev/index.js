import '../src/polyfills';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createNativeServices } from '../src/services/createNativeServices';
import { FakeBilling } from './FakeBilling';

// An Android device reaches this address after `adb reverse tcp:4000 tcp:4000`.
const DEV_API_URL = 'http://localhost:4000';

const services = { ...createNativeServices(DEV_API_URL), billing: new FakeBilling() };

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
