import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { sendInBackground } from '@/features/sync/data/sendInBackground';
import { defineBackgroundTask } from '@/infrastructure/device/backgroundTask';
import { createDeviceServices } from '@/infrastructure/device/createDeviceServices';

const services = createDeviceServices();

void preventAutoHideAsync();
defineBackgroundTask((signal) => sendInBackground(services, signal));
registerRootComponent(() => createElement(App, { services }));
