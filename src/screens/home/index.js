import { HomeScreen } from './HomeScreen.js';
import { SearchScreen } from './SearchScreen.js';
import { WaitingScreen } from './WaitingScreen.js';

export const homeArea = {
    screens: { Home: HomeScreen, Search: SearchScreen, Waiting: WaitingScreen },
};
