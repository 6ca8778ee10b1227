// Shows the real app in a browser, with stand-ins for the phone's capabilities.
import { createNavigationContainerRef } from '@react-navigation/native';
import { createRoot } from 'react-dom/client';
import { Dimensions } from 'react-native';
import { App } from '../../src/App.js';
import { browserDevice } from './stand-ins/index.js';

// Screenshots and benchmarks open screens through this.
window.appNavigation = createNavigationContainerRef();
// Screenshots set a font scale through this.
window.appDimensions = Dimensions;

createRoot(document.getElementById('root')).render(
    <App ref={window.appNavigation} device={browserDevice} serverUrl={window.location.origin} />,
);
