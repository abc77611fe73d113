import '@expo/metro-runtime';

import { AppRoot } from '@lodgepole/mobile/components/AppRoot';
import { registerRootComponent } from 'expo';

import { createPreviewServices } from './previewServices';

async function startPreview(): Promise<void> {
  const services = await createPreviewServices();
  // Browser tests drive the same objects as the control panel.
  Object.assign(window, { preview: { services } });
  registerRootComponent(() => <AppRoot services={services} />);
}

void startPreview();
