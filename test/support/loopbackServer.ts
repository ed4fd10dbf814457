import { listenOnLoopback } from '../../dev/server/listenOnLoopback';

/** Runs a server for each test of the file. A test may replace `respond`. */
export function setUpLoopbackServer(defaultRespond) {
    const server = { url: '', requests: [], respond: defaultRespond, stop: () => undefined };
    beforeEach(async () => {
        const listener = await listenOnLoopback((request, response) => {
            server.requests.push(request);
            server.respond(response, request);
        });
        Object.assign(server, listener, { requests: [], respond: defaultRespond });
    });
    afterEach(() => server.stop());
    return server;
}
