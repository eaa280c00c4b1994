import '@/device/native/polyfills';

import { App } from '@/App';
import type * as NativeDevice from '@/device/native';
import type { DeviceServices } from '@/device/types';
import { runBackgroundSync } from '@/security/backgroundSync';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import type * as BrowserDevice from './browser';
import { devSignInOptions } from './DevSignIn';

/* eslint-disable @typescript-eslint/no-require-imports -- each module fails on the other platform */
function loadServices(): DeviceServices {
  if (Platform.OS === 'web') return (require('./browser') as typeof BrowserDevice).browserServices;
  const { defineBackgroundSync, nativeServices }: typeof NativeDevice = require('@/device/native');
  defineBackgroundSync(() => runBackgroundSync(nativeServices));
  return nativeServices;
}

const services = loadServices();
registerRootComponent(() => createElement(App, { services, signInOptions: devSignInOptions }));
