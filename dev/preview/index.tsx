import { createApp } from '@tanteo/app/src/createApp';
import { registerRootComponent } from 'expo';

import { createPreviewServices } from './createPreviewServices';
import { isWideWindow, PhoneFrame } from './PhoneFrame';

const parameters = new URLSearchParams(window.location.search);

registerRootComponent(isWideWindow() ? PhoneFrame : createApp(createPreviewServices(parameters)));
