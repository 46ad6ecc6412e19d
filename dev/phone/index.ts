// The development entry for a phone or simulator: the real device services, and the emulators.
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../../App';
import { createPhoneServices } from '../../src/device/phoneServices';
import { connectEmulators, emulatorSettings } from './emulators';

const services = createPhoneServices(emulatorSettings());
connectEmulators(services.backend);

registerRootComponent(() => createElement(App, { services }));
