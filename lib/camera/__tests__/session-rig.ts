import { fakeJpeg } from '@/test/fakes/fake-jpeg';
import { openTestCatalog } from '@/test/fakes/test-catalog';
import { createCameraSession } from '../utils/camera-session';

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** A shown session on a real catalog, whose captures end when the test says. Needs fake timers. */
export async function openSession() {
    const { catalog, files } = await openTestCatalog();
    const track = jest.fn();
    const camera = { isCaptureFile: (uri) => uri.includes('capture-') };
    const session = createCameraSession('back', { camera, catalog, files, track });
    const state = session.store.getState;
    const events = () => session.eventsFor(state().previewKey);
    const captures = [];

    /** The photo's width is its number among the captures, from 1. */
    function capture(facing, { flash }) {
        const width = captures.length + 1;
        const uri = `${files.temporaryFolder}capture-${width}.jpg`;
        return new Promise((resolve, reject) => {
            captures.push({
                facing,
                flash,
                finish() {
                    files.put(uri, fakeJpeg({ width }));
                    resolve(uri);
                    return pass();
                },
                fail() {
                    files.put(uri, 'cut short');
                    reject(new Error('Capture failed'));
                    return pass();
                },
            });
        });
    }

    function start(hardware = {}) {
        const { facing } = state();
        const lens = {
            zoomRange: { min: 1, max: 8 },
            biasRange: { min: -8, max: 8, unit: 'ev' },
            hasFlash: facing === 'back',
            setZoom: jest.fn().mockResolvedValue(undefined),
            setBias: jest.fn().mockResolvedValue(undefined),
            focusAt: jest.fn().mockResolvedValue(undefined),
            capture: (options) => capture(facing, options),
            ...hardware,
        };
        events().onStarted(lens);
        return lens;
    }

    /** Oldest first. */
    const photos = () =>
        catalog
            .sections('all')
            .flatMap(({ photoIds }) => photoIds.map((id) => catalog.entry(id).photo))
            .reverse();

    session.setVisibility('shown');
    return { session, state, events, start, captures, photos, files, track };
}
