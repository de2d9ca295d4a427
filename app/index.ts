import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { createApp } from './src/createApp';
import { createDeviceServices } from './src/device/deviceServices';

// The app hides the splash screen once the stored records are loaded.
void preventAutoHideAsync();

registerRootComponent(createApp(createDeviceServices()));
