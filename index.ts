import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createServices } from '@/platform/createServices';
import { lockPhoneToPortrait } from '@/platform/orientation';

const services = createServices();

lockPhoneToPortrait();
registerRootComponent(() => createElement(App, { services }));
