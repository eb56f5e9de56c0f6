import { registerRootComponent } from 'expo';
import { createElement, type ReactElement, useEffect } from 'react';

import { App } from '@/App';
import { createServices } from '@/platform/createServices';
import { lockPhoneToPortrait } from '@/platform/orientation';

const services = createServices();

function Root(): ReactElement {
  // On Android the lock belongs to the activity, and a new one does not run this module again.
  useEffect(() => lockPhoneToPortrait(), []);
  return createElement(App, { services });
}

registerRootComponent(Root);
