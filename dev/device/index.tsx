import { createNativeServices } from '@lodgepole/mobile/adapters/nativeServices';
import { AppRoot } from '@lodgepole/mobile/components/AppRoot';
import { registerLocationTask } from '@lodgepole/mobile/lib/location/locationTask';
import { registerRootComponent } from 'expo';

import { createFakeBilling } from '../fakes/billing';

const nativeServices = createNativeServices();
const services = { ...nativeServices, billing: createFakeBilling(nativeServices) };

registerLocationTask(services);
registerRootComponent(() => <AppRoot services={services} />);
