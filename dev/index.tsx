import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { useEffect } from 'react';

import { defineBackgroundRefresh } from '@/features/reminders';
import { startApp } from '@/shared/session/startApp';

import { DevFrame } from './client/DevFrame';
import { devServices, openBridge } from './client/services';

// expo-router's own context would look for the routes under dev/.
const routes = require.context('../app', true, /^\.\/(?!\+html\.).*\.tsx?$/);

const Root = startApp(devServices, routes);

function DevApp() {
  useEffect(() => openBridge(), []);
  const app = <Root />;
  return globalThis.upheldSetup?.hidePanel ? app : <DevFrame>{app}</DevFrame>;
}

defineBackgroundRefresh(devServices);
registerRootComponent(DevApp);
