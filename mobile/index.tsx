import { registerRootComponent } from 'expo';

import { createNativeServices } from './adapters/nativeServices';
import { AppRoot } from './components/AppRoot';
import { registerLocationTask } from './lib/location/locationTask';

const services = createNativeServices();

registerLocationTask(services);
registerRootComponent(() => <AppRoot services={services} />);
