import { atom } from 'recoil';

export const APPEARANCE_STORAGE_KEY = 'mohar.appearance';

/** 'system', 'light' or 'dark'. */
export const appearanceState = atom({ key: 'appearance', default: 'system' });
