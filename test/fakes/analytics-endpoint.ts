import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** A loopback server that answers each POST with `answer`: a status code, or `hang`. */
export async function startAnalyticsEndpoint(answer: number | 'hang') {
    const posts = [];
    const server = createServer(async (request, response) => {
        // A browser asks for leave first, which a phone does not.
        response.setHeader('Access-Control-Allow-Origin', '*');
        response.setHeader('Access-Control-Allow-Headers', 'content-type');
        if (request.method !== 'POST') return response.end();
        posts.push({ url: request.url, headers: request.headers, body: await json(request) });
        if (answer !== 'hang') response.writeHead(answer).end();
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return {
        address: `http://127.0.0.1:${server.address().port}/events`,
        posts,
        stop() {
            server.closeAllConnections();
            return new Promise((resolve) => server.close(resolve));
        },
    };
}
