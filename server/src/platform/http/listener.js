import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { SettingsError } from '../settings.js';

// Above the 60 s idle timeout of common proxies, so that they never reuse a closing connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 50;

function createListener({ tlsCertFile, tlsKeyFile }, app) {
    const options = { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS };
    if (!tlsCertFile) {
        return http.createServer(options, app);
    }
    try {
        const credentials = { cert: readFileSync(tlsCertFile), key: readFileSync(tlsKeyFile) };
        return https.createServer({ ...options, ...credentials }, app);
    } catch (error) {
        throw new SettingsError(
            `TLS_CERT_FILE and TLS_KEY_FILE must name a PEM certificate and its key (${error.message})`,
        );
    }
}

export async function startListener(settings, app) {
    const listener = createListener(settings, app);
    await once(listener.listen(settings.port, settings.host), 'listening');
    return listener;
}

/** Refuses new connections, and resolves once the requests in progress have been answered. */
export async function drainListener(listener) {
    listener.prependListener('request', (_request, response) =>
        response.setHeader('Connection', 'close'),
    );
    // close() ends only the connections that are idle at the time of the call.
    const idleCheck = setInterval(() => listener.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    await once(listener.close(), 'close');
    clearInterval(idleCheck);
}
