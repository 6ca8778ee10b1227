import { sendPublicRequest, sendWrite } from './http.js';
import { defineQuery } from './query.js';

const SIGN_OUT_TIMEOUT_MS = 4_000;

export const requestSignInCode = (data) =>
    sendPublicRequest({ method: 'post', url: '/auth/code', data });
export const fetchPasskeyOptions = (data) =>
    sendPublicRequest({ method: 'post', url: '/auth/passkey-options', data });
export const createSession = (data) =>
    sendPublicRequest({ method: 'post', url: '/auth/sign-in', data });
export const deleteSession = () =>
    sendWrite('post', '/auth/sign-out', {}, { timeout: SIGN_OUT_TIMEOUT_MS });
export const queryCurrentUser = () => defineQuery('/me');
