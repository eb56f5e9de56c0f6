import './preview.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';

import { preventClippedViewScrolling } from './clipping';
import { createPreviewServices } from './createPreviewServices';
import { simulateFontScale } from './fontScale';
import { preventBlankListAtTop } from './listScrolling';

simulateFontScale();
preventClippedViewScrolling();
preventBlankListAtTop();

void createPreviewServices().then((services) =>
  registerRootComponent(() => createElement(App, { services })),
);
