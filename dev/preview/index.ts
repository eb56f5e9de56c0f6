import './preview.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';

import { createPreviewServices } from './createPreviewServices';
import { simulateFontScale } from './fontScale';

simulateFontScale();

void createPreviewServices().then((services) =>
  registerRootComponent(() => createElement(App, { services })),
);
