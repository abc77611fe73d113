import { registerRootComponent } from 'expo';

import { createNativeServices } from './adapters/nativeServices';
import { AppRoot } from './components/AppRoot';

const services = createNativeServices();

registerRootComponent(() => <AppRoot services={services} />);
