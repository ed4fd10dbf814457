import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Port 0 selects a free port. */
export async function listenOnLoopback(listener: RequestListener, port = 0) {
    const server = createServer(listener).listen(port, '127.0.0.1');
    await once(server, 'listening');
    return {
        url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
        stop() {
            server.close();
            server.closeAllConnections();
        },
    };
}
