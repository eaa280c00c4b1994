import '@/device/native/polyfills';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { defineBackgroundSync, nativeServices } from '@/device/native';
import { runBackgroundSync } from '@/security/backgroundSync';

defineBackgroundSync(() => runBackgroundSync(nativeServices));
registerRootComponent(() => createElement(App, { services: nativeServices }));
