import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';

import { AppRoot } from '../src/app-root';
import { Panel } from './panel';
import { previewControls } from './preview-controls';
import { dependencies } from './preview-dependencies';
import { connectSimulatedSpeech } from './simulated-speech';

window.preview = previewControls;
connectSimulatedSpeech();
registerRootComponent(() => <AppRoot dependencies={dependencies} />);

const panelElement = document.getElementById('panel');
if (panelElement) createRoot(panelElement).render(<Panel />);
