import './phone/airplaneMode';
import { registerRootComponent } from 'expo';
import { PreviewPage } from './controls/PreviewPage';
import { startApp } from './phone/startApp';
import { DEV_PORTS, getLocalUrl } from './stack/ports';

const parameters = new URLSearchParams(location.search);
const getPortUrl = (name: string, defaultPort: number) =>
  getLocalUrl(Number(parameters.get(name) ?? defaultPort));

if (parameters.get('view') === 'phone') {
  document.documentElement.classList.toggle('in-preview-frame', window !== window.parent);
  startApp({
    apiUrl: getPortUrl('apiPort', DEV_PORTS.api),
    pushRelayUrl: getPortUrl('pushRelayPort', DEV_PORTS.pushRelay),
  });
} else {
  registerRootComponent(PreviewPage);
}
