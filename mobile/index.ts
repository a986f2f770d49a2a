import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createDeviceServices } from './src/services/device/createDeviceServices';

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiBaseUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built.');

const services = createDeviceServices(apiBaseUrl);

registerRootComponent(() => createElement(App, { services }));
