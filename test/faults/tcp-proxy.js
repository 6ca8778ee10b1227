import { once } from 'node:events';
import net from 'node:net';

/**
 * Forwards a loopback port to the host and port of `targetUrl`. Returns that URL through the proxy,
 * and the means to break it, so that a test never touches the service behind it.
 */
export async function startTcpProxy(targetUrl, defaultPort) {
    const url = new URL(targetUrl);
    const target = { host: url.hostname, port: Number(url.port) || defaultPort, noDelay: true };
    const sockets = new Set();
    let mode = 'forwarding';

    function trackSocket(socket) {
        sockets.add(socket);
        return socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
    }

    const listener = net.createServer({ noDelay: true }, (inbound) => {
        trackSocket(inbound);
        if (mode === 'refusing') {
            inbound.resetAndDestroy();
        } else if (mode === 'forwarding') {
            const outbound = trackSocket(net.connect(target));
            inbound.on('close', () => outbound.destroy());
            inbound.pipe(outbound).pipe(inbound);
        }
    });
    await once(listener.listen(0, '127.0.0.1'), 'listening');
    url.host = `127.0.0.1:${listener.address().port}`;

    /** Cuts every open connection. New ones are then 'forwarding', 'refusing' or 'silent'. */
    function setMode(newMode) {
        mode = newMode;
        sockets.forEach((socket) => socket.destroy());
    }

    function stop() {
        setMode('refusing');
        listener.close();
    }
    return { url: url.href, setMode, countSockets: () => sockets.size, stop };
}
