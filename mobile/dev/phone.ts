// The entry point of debug builds: the device's services, with a store that charges nothing.
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../src/App';
import { createDeviceServices } from '../src/services/device/createDeviceServices';
import { FakeBilling } from './FakeBilling';

const deviceServices = createDeviceServices(
  process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8787',
);
const services = { ...deviceServices, billing: new FakeBilling() };

registerRootComponent(() => createElement(App, { services }));
