// Makes the page's XMLHttpRequests and WebSockets fail while the simulated phone is offline.
// socket.io-client keeps the constructor that it sees on import, so this module is imported first.
import { phoneStore } from './phoneStore';

const isOffline = () => phoneStore.getState().isOffline;
const openSockets = new Set<WebSocket>();

globalThis.XMLHttpRequest = class extends XMLHttpRequest {
  override send(body?: XMLHttpRequestBodyInit | null) {
    if (isOffline()) setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
    else super.send(body);
  }
};

globalThis.WebSocket = class extends WebSocket {
  constructor(url: string | URL, protocols?: string | string[]) {
    super(url, protocols);
    // Metro reloads the page when its own sockets close.
    if (!String(url).includes('/socket.io/')) return;
    openSockets.add(this);
    this.addEventListener('close', () => openSockets.delete(this));
    if (isOffline()) this.close();
  }
};

phoneStore.subscribe(isOffline, () => openSockets.forEach((socket) => socket.close()));
