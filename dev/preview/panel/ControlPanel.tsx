import './panel.css';

import { ServicesContext } from '@lodgepole/mobile/lib/services';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import type { PreviewServices } from '../previewServices';
import type { Simulation } from '../simulation';
import { requestStorageReset } from '../storage';
import { BillingSection } from './BillingSection';
import { ClockSection } from './ClockSection';
import { CompanionSection } from './CompanionSection';
import { HikerSection } from './HikerSection';
import { OutputSection } from './OutputSection';
import { PermissionsSection } from './PermissionsSection';
import { PhoneSection } from './PhoneSection';
import { SmsSection } from './SmsSection';

interface ControlPanelProps {
  services: PreviewServices;
  simulation: Simulation;
}

const WIDE_WINDOW_QUERY = '(min-width: 800px)';

function ControlPanel({ services, simulation }: ControlPanelProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <header className="row">
        <h1>Preview controls</h1>
        <button
          onClick={() =>
            confirm('Erase everything that the preview has stored?') && requestStorageReset()
          }
        >
          Reinstall app
        </button>
      </header>
      <div className="sections">
        <HikerSection services={services} simulation={simulation} />
        <BillingSection billing={services.billing} />
        <ClockSection services={services} />
        <OutputSection services={services} />
        <SmsSection sms={services.sms} />
        <PhoneSection services={services} hiker={simulation.hiker} />
        <CompanionSection services={services} />
        <PermissionsSection services={services} />
      </div>
    </ServicesContext>
  );
}

/** Shows the panel beside the app while the window is wide. */
export function mountControlPanel(props: ControlPanelProps): void {
  // The body is the phone's screen, and clips its content, so the panel is its sibling.
  const container = document.documentElement.appendChild(document.createElement('aside'));
  container.id = 'control-panel';
  const root = createRoot(container);
  const wideWindow = matchMedia(WIDE_WINDOW_QUERY);

  function renderPanel(): void {
    document.documentElement.classList.toggle('wide', wideWindow.matches);
    root.render(wideWindow.matches && <ControlPanel {...props} />);
  }

  wideWindow.addEventListener('change', renderPanel);
  renderPanel();
}
