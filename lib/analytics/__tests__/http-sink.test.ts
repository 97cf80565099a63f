import { startAnalyticsEndpoint } from '@/test/fakes/analytics-endpoint';
import { createHttpSink } from '../utils/http-sink';

const events = [
    {
        name: 'photos_shared',
        at: '2024-09-12T07:30:00.000Z',
        props: { count: '3' },
        anonymousInstallId: 'install',
    },
];

let endpoint: Awaited<ReturnType<typeof startAnalyticsEndpoint>>;
afterEach(() => endpoint.stop());

test('a batch is one POST of JSON', async () => {
    endpoint = await startAnalyticsEndpoint(204);
    await createHttpSink(endpoint.address).send(events);
    expect(endpoint.posts).toEqual([
        {
            url: '/events',
            headers: expect.objectContaining({ 'content-type': 'application/json' }),
            body: { events },
        },
    ]);
});

test.each([400, 429, 503])('status %i rejects, without a second try', async (status) => {
    endpoint = await startAnalyticsEndpoint(status);
    await expect(createHttpSink(endpoint.address).send(events)).rejects.toThrow(String(status));
    expect(endpoint.posts).toHaveLength(1);
});

test('an endpoint that hangs is given up on', async () => {
    endpoint = await startAnalyticsEndpoint('hang');
    await expect(createHttpSink(endpoint.address, 100).send(events)).rejects.toThrow('timeout');
});
