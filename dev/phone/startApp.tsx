import './coveredScreens.css';

import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { defineLocationTask } from '@/dev/adapters/browserLocation';
import { definePushTask } from '@/dev/adapters/browserNotifications';
import { createBrowserAdapters } from '@/dev/adapters/createBrowserAdapters';
import { createServices } from '@/services/createServices';
import { reportFontScale } from './fontScale';
import { startMovement } from './movement';
import { createSimulatedPhone } from './simulatedPhone';

/** The browser's counterpart of the phone's entry point. */
export function startApp({ apiUrl, pushRelayUrl }: { apiUrl: string; pushRelayUrl: string }): void {
  const services = createServices(createBrowserAdapters(), { apiUrl });
  defineLocationTask(services);
  definePushTask(services, pushRelayUrl);
  startMovement();
  reportFontScale();
  window.simulatedPhone = createSimulatedPhone(services);
  registerRootComponent(() => <App services={services} />);
}
