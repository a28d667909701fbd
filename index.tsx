import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ctx } from 'expo-router/_ctx';

import { defineBackgroundRefresh } from '@/features/reminders';
import { productionServices } from '@/shared/services/productionServices';
import { keepAppOnDevice } from '@/shared/services/updates/keepAppOnDevice';
import { startApp } from '@/shared/session/startApp';

const services = productionServices();

defineBackgroundRefresh(services);
keepAppOnDevice();
registerRootComponent(startApp(services, ctx));
