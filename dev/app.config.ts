// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import appConfig from '../app.config';

// This project only serves JavaScript. Native settings take effect in builds of the root project.
const { name, slug, version, orientation, userInterfaceStyle, ios, android } = appConfig;

const devConfig: ExpoConfig = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['android', 'ios', 'web'],
  ios: { bundleIdentifier: ios?.bundleIdentifier },
  android: { package: android?.package },
  web: { bundler: 'metro', output: 'single', favicon: '../assets/splash-icon.png' },
};

export default devConfig;
