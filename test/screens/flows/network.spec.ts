import { APP_ADDRESS, CLOSED_APP_ADDRESS } from '@/dev/addresses';
import { startAnalyticsEndpoint } from '@/test/fakes/analytics-endpoint';
import { expect, test } from '../common/fixtures';
import { actOnSelection, openFromLibrary, photoCell, selectPhotos } from '../common/library';
import { getButton } from '../common/locators';
import { queuedEvents, readOutbox } from '../common/outgoing';
import { referencePhotos } from '../common/seeds';
import { pressShutter, untilAnalysed } from '../common/suggestions';
import { getTagCheckbox, saveTagSheet, waitForSheet } from '../common/tagging';

/** Index 0 has no faces. Indexes 1 and 2 have a pending suggestion for Mia. */
const PHOTOS = [{}, { faces: ['Mia'] }, { faces: ['Mia'] }, ...referencePhotos('Mia')];

const readQueuedEventNames = async (page) => (await queuedEvents(page)).map(({ name }) => name);

/** Waits for the face models to load and run. Their result is not under test. */
async function captureAndAnalyzePhoto({ page, app }) {
    await pressShutter(page, app);
    await untilAnalysed(app);
    expect((await app.entries())[0].photo.analysisState).toMatch(/^(done|noFaces)$/);
}

async function tagPhotoWithMia({ page, touch }, photoId) {
    await selectPhotos(page, touch, [photoId]);
    await actOnSelection(page, 'Tag');
    await waitForSheet(page);
    await getTagCheckbox(page, 'Mia').tap();
    await saveTagSheet(page);
}

async function acceptFirstSuggestion(page) {
    await openFromLibrary(page, 'Suggestions');
    await getButton(page, 'Accept').first().tap();
    await expect(page.getByText('1 photo tagged with Mia')).toBeVisible();
}

/** Performs every tracked action once, starting at the first-run card. */
async function runFullJourney({ page, app, touch }, photoId) {
    await getButton(page, 'Get started').tap();
    await captureAndAnalyzePhoto({ page, app });
    await getButton(page, 'Library').tap();
    await tagPhotoWithMia({ page, touch }, photoId);

    await acceptFirstSuggestion(page);
    await getButton(page, 'Reject').tap();
    await getButton(page, 'Back').tap();

    await openFromLibrary(page, 'Settings');
    await getButton(page, 'Export all').tap();
    await expect(page.getByText('Every photo has been exported')).toBeVisible();
    await getButton(page, 'Back').tap();

    await openFromLibrary(page, 'Children');
    await getButton(page, 'Mia, 5 photos').tap();
    await photoCell(page, photoId).tap();
    await getButton(page, 'Share').tap();
    await expect.poll(async () => (await readOutbox(page)).shares).toHaveLength(1);
    await getButton(page, 'Delete').tap();
    await getButton(page.getByRole('alertdialog'), 'Delete').tap();
}

/** Returns an array that receives every later HTTP request and WebSocket handshake. */
function recordRequests(page) {
    const requests = [];
    page.context().on('request', (request) =>
        requests.push({ method: request.method(), url: request.url() })
    );
    page.on('websocket', (socket) =>
        requests.push({ method: 'GET', url: socket.url().replace(/^ws/, 'http') })
    );
    return requests;
}

test('check 11: offline, capture, tag and accept succeed and their events stay queued', async ({
    page,
    app,
    touch,
}) => {
    test.slow();
    const { photoIds, childIds } = await app.open({ photos: PHOTOS, switches: { offline: true } });
    await captureAndAnalyzePhoto({ page, app });
    await getButton(page, 'Library').tap();
    await tagPhotoWithMia({ page, touch }, photoIds[0]);
    await acceptFirstSuggestion(page);

    const taggedEntries = await app.entries(`child:${childIds.Mia}`);
    const tagSources = taggedEntries.map(({ tags }) => tags[0].source);
    expect(tagSources).toEqual(['manual', 'suggestion', 'manual', 'manual', 'manual']);
    await expect
        .poll(() => readQueuedEventNames(page))
        .toEqual(['app_opened', 'photo_captured', 'photos_tagged', 'suggestion_accepted']);
    expect((await readOutbox(page)).analytics).toEqual([]);
});

test('events queued before a restart are sent on reconnection', async ({ page, app }) => {
    await app.open({ switches: { offline: true } });
    await expect.poll(() => readQueuedEventNames(page)).toEqual(['app_opened']);
    await app.restart();
    await expect.poll(() => readQueuedEventNames(page)).toEqual(['app_opened', 'app_opened']);
    const expectedEvents = await queuedEvents(page);

    await app.setSwitches({ offline: false });
    await expect.poll(() => queuedEvents(page)).toEqual([]);
    expect((await readOutbox(page)).analytics).toMatchObject(expectedEvents);
});

test('the analytics parameter still applies after a reload', async ({ page, app }) => {
    const endpoint = await startAnalyticsEndpoint(204);
    try {
        await app.open({ settings: { onboardingSeen: false } });
        await page.goto(`${APP_ADDRESS}&analytics=${endpoint.address}`);
        await getButton(page, 'Get started').waitFor();
        await page.reload();
        await getButton(page, 'Get started').tap();

        await expect.poll(() => endpoint.posts).toHaveLength(1);
    } finally {
        await endpoint.stop();
    }
});

test.describe('a full journey with an HTTP analytics endpoint', () => {
    let endpoint: Awaited<ReturnType<typeof startAnalyticsEndpoint>>;
    let requests: { method: string; url: string }[];

    const getReceivedEvents = () => endpoint.posts.flatMap(({ body }) => body.events);

    test.beforeEach(async ({ page, app, touch }) => {
        test.slow();
        endpoint = await startAnalyticsEndpoint(204);
        requests = recordRequests(page);
        const { photoIds } = await app.open({
            photos: PHOTOS,
            settings: { onboardingSeen: false },
        });
        await page.goto(`${CLOSED_APP_ADDRESS}&analytics=${endpoint.address}`);
        await app.launch();
        await runFullJourney({ page, app, touch }, photoIds[0]);
        await expect.poll(() => getReceivedEvents().at(-1)?.name).toBe('photos_deleted');
    });

    test.afterEach(() => endpoint.stop());

    test('requests only the app’s own files and the analytics URL', ({ baseURL }) => {
        const isAppFile = ({ method, url }) =>
            method === 'GET' && new URL(url).origin === new URL(baseURL).origin;
        const expectedRequests = endpoint.posts.map(() => ({
            method: 'POST',
            url: endpoint.address,
        }));
        expect(requests.filter((request) => !isAppFile(request))).toEqual(expectedRequests);
    });

    test('sends one event per action, without names or record ids', () => {
        const events = getReceivedEvents();
        const commonFields = {
            at: expect.any(String),
            anonymousInstallId: events[0].anonymousInstallId,
        };
        expect(events).toEqual([
            { ...commonFields, name: 'app_opened', props: {} },
            { ...commonFields, name: 'photo_captured', props: { facing: 'back' } },
            { ...commonFields, name: 'photos_tagged', props: { count: '1' } },
            { ...commonFields, name: 'suggestion_accepted', props: { count: '1' } },
            { ...commonFields, name: 'suggestion_rejected', props: { count: '1' } },
            { ...commonFields, name: 'photos_exported', props: { count: '7' } },
            { ...commonFields, name: 'photos_shared', props: { count: '1' } },
            { ...commonFields, name: 'photos_deleted', props: { count: '1' } },
        ]);
    });
});
