import axios from 'axios';
import { nanoid } from 'nanoid/non-secure';

const REQUEST_TIMEOUT_MS = 20_000;
const NETWORK_FAILURE_MESSAGE = 'Mohar can’t be reached. Check your connection and try again.';

/** A failed call. It has the server's `status`, `code`, `fields` and `details`, if it answered. */
export class RequestError extends Error {
    constructor(response) {
        const serverError = response?.data?.error;
        const fallbackMessage = response
            ? 'Mohar isn’t available. Try again shortly.'
            : NETWORK_FAILURE_MESSAGE;
        super(serverError?.message ?? fallbackMessage);
        this.status = response?.status;
        this.code = serverError?.code;
        this.fields = serverError?.fields;
        this.details = serverError?.details;
        this.isNetworkFailure = !response;
    }
}

const client = axios.create({ timeout: REQUEST_TIMEOUT_MS });
let listeners = null;
let tokens = null;
// Changes at each sign-in and sign-out, so that a request is never repeated as another user.
let sessionNumber = 0;
let pendingRefresh = null;
// The idempotency key of each write whose outcome is unknown, so that a retry cannot apply it twice.
const unconfirmedWriteKeys = new Map();
let writeCount = 0;

/** `sessionListeners` is `{ onTokensChange(tokens), onSessionExpiry(), onReachabilityChange(isReachable) }`. */
export function configureHttp(serverUrl, sessionListeners) {
    client.defaults.baseURL = `${serverUrl}/api/v1`;
    listeners = sessionListeners;
}

export function setTokens(newTokens) {
    tokens = newTokens;
    sessionNumber += 1;
    unconfirmedWriteKeys.clear();
}

/** Sends an axios request without a token, and returns the response's body. */
export async function sendPublicRequest(config) {
    try {
        const response = await client.request(config);
        listeners.onReachabilityChange(true);
        return response.data;
    } catch (error) {
        if (axios.isCancel(error)) {
            throw error;
        }
        listeners.onReachabilityChange(Boolean(error.response));
        throw new RequestError(error.response);
    }
}

async function refreshTokens() {
    const expiredTokens = tokens;
    try {
        const data = { refreshToken: expiredTokens.refreshToken };
        const newTokens = await sendPublicRequest({ method: 'post', url: '/auth/refresh', data });
        if (tokens === expiredTokens) {
            // Store them before their first use, which makes the server retire the old ones.
            await listeners.onTokensChange(newTokens);
        }
        // The session can also end while they are being stored.
        if (tokens === expiredTokens) {
            tokens = newTokens;
        }
    } catch (error) {
        if (error.status === 401 && tokens === expiredTokens) {
            await listeners.onSessionExpiry();
        }
        throw error;
    } finally {
        pendingRefresh = null;
    }
}

/**
 * Calls `send({ baseUrl, headers })` with the access token. If it throws a RequestError with status
 * 401, refreshes the tokens once, together with any concurrent callers, and calls it again.
 */
export async function callWithAuthorization(send) {
    const sendWithCurrentToken = () =>
        send({
            baseUrl: client.defaults.baseURL,
            headers: { Authorization: `Bearer ${tokens?.accessToken}` },
        });
    const usedTokens = tokens;
    const usedSessionNumber = sessionNumber;
    try {
        return await sendWithCurrentToken();
    } catch (error) {
        if (error.status !== 401 || !tokens) {
            throw error;
        }
        if (tokens === usedTokens) {
            pendingRefresh ??= refreshTokens();
            await pendingRefresh;
        }
        if (sessionNumber !== usedSessionNumber) {
            throw error;
        }
        return sendWithCurrentToken();
    }
}

export function sendRequest(config) {
    return callWithAuthorization(({ headers }) =>
        sendPublicRequest({ ...config, headers: { ...config.headers, ...headers } }),
    );
}

/** Counts the writes sent, including those whose outcome is unknown. */
export function getWriteCount() {
    return writeCount;
}

/** `config` is extra axios configuration, such as `timeout`. */
export async function sendWrite(method, url, data, config) {
    const signature = JSON.stringify([method, url, data]);
    const key = unconfirmedWriteKeys.get(signature) ?? nanoid();
    unconfirmedWriteKeys.set(signature, key);
    writeCount += 1;
    try {
        const body = await sendRequest({
            method,
            url,
            data,
            headers: { 'Idempotency-Key': key },
            ...config,
        });
        unconfirmedWriteKeys.delete(signature);
        return body;
    } catch (error) {
        if (error.status < 500) {
            unconfirmedWriteKeys.delete(signature);
        }
        throw error;
    }
}
