import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ctx } from 'expo-router/_ctx';

import { defineBackgroundRefresh } from '@/features/reminders/backgroundRefresh';
import { Root } from '@/shared/providers/Root';
import { productionServices } from '@/shared/services/productionServices';
import { keepAppOnDevice } from '@/shared/updates/keepAppOnDevice';

const services = productionServices();

defineBackgroundRefresh(services);
keepAppOnDevice();
registerRootComponent(() => <Root services={services} routes={ctx} />);
