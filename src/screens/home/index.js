import { HomeScreen } from './HomeScreen.js';
import { WaitingScreen } from './WaitingScreen.js';

export const homeArea = { screens: { Home: HomeScreen, Waiting: WaitingScreen } };
