import type { ExpoConfig } from 'expo/config';

export default {
  name: 'Upheld',
  slug: 'upheld',
  scheme: 'upheld',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/favicon.png' },
} satisfies ExpoConfig;
