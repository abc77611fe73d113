import { createNativeServices } from '@lodgepole/mobile/adapters/nativeServices';
import { AppRoot } from '@lodgepole/mobile/components/AppRoot';
import { registerRootComponent } from 'expo';

const services = createNativeServices();

registerRootComponent(() => <AppRoot services={services} />);
