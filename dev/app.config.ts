import 'tsx/cjs';

import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../app.config';

const config: ExpoConfig = {
  ...createAppConfig('..'),
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: path.resolve(__dirname, '../assets/icon.png') },
};

export default config;
