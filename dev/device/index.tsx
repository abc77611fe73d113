import { createNativeServices } from '@lodgepole/mobile/adapters/nativeServices';
import { AppRoot } from '@lodgepole/mobile/components/AppRoot';
import { registerLocationTask } from '@lodgepole/mobile/lib/location/locationTask';
import { registerRootComponent } from 'expo';

const services = createNativeServices();

registerLocationTask(services);
registerRootComponent(() => <AppRoot services={services} />);
