import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createDeviceAdapters } from '@/adapters/createDeviceAdapters';
import { defineBackgroundTasks } from '@/adapters/defineBackgroundTasks';
import { App } from '@/App';
import { createServices } from '@/services/createServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL is not set. Set it to the server’s URL before bundling.');
}

const services = createServices(createDeviceAdapters(), { apiUrl });
defineBackgroundTasks(services);
registerRootComponent(() => createElement(App, { services }));
