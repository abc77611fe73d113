import '@expo/metro-runtime';

import { AppRoot } from '@lodgepole/mobile/components/AppRoot';
import { registerLocationTask } from '@lodgepole/mobile/lib/location/locationTask';
import { registerRootComponent } from 'expo';

import { mountControlPanel } from './panel/ControlPanel';
import { createPreviewServices } from './previewServices';
import { startSimulation } from './simulation';
import { resetStorageIfRequested } from './storage';

async function startPreview(): Promise<void> {
  await resetStorageIfRequested();
  const services = await createPreviewServices();
  registerLocationTask(services);
  const simulation = startSimulation(services);
  mountControlPanel({ services, simulation });
  // Browser tests drive the same objects as the control panel.
  Object.assign(window, { preview: { services, hiker: simulation.hiker } });
  registerRootComponent(() => <AppRoot services={services} />);
}

void startPreview();
