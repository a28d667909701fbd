import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

export default {
  name: 'Upheld',
  slug: 'upheld',
  scheme: 'upheld',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/favicon.png' },
  plugins: [['expo-router', { sitemap: false }]],
} satisfies ExpoConfig;
