// The production entry: the real services, connected to the server named in the build's settings.
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { readSettings } from './src/config/settings';
import { createPhoneServices } from './src/device/phoneServices';

const services = createPhoneServices(readSettings());

registerRootComponent(() => createElement(App, { services }));
