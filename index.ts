import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createServices } from '@/platform/createServices';

const services = createServices();

registerRootComponent(() => createElement(App, { services }));
