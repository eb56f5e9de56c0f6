import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';

import { createPreviewServices } from './createPreviewServices';

void createPreviewServices().then((services) =>
  registerRootComponent(() => createElement(App, { services })),
);
