import fc from 'fast-check';
import { openSession, pass } from './session-rig';

jest.useFakeTimers();

const countTo = (last) => Array.from({ length: last }, (_, index) => index + 1);

test('twenty taps in one millisecond give twenty photos in order, one at a time', async () => {
    const { session, state, start, captures, photos, track } = await openSession();
    start();
    for (const _ of countTo(20)) session.shoot();
    for (const number of countTo(20)) {
        expect(captures).toHaveLength(number);
        await captures.at(-1).finish();
    }
    expect(photos().map(({ width }) => width)).toEqual(countTo(20));
    expect(track).toHaveBeenCalledTimes(20);
    expect(state()).toMatchObject({ isShooting: false, loss: undefined });
});

test('the next shot does not wait for the disk', async () => {
    const { session, start, captures, photos, files } = await openSession();
    start();
    files.intercept = () => new Promise(() => undefined);
    session.shoot();
    session.shoot();
    await captures[0].finish();
    expect(photos()).toEqual([]);
    expect(captures).toHaveLength(2);
});

test('each tap is taken with the camera and flash of its moment, whatever she does next', async () => {
    const actions = fc.constantFrom('shoot', 'shoot', 'flip', 'flash', 'cover', 'answer');
    await fc.assert(
        fc.asyncProperty(fc.array(actions, { maxLength: 25, size: 'max' }), async (steps) => {
            const { session, state, start, captures, photos } = await openSession();
            const taps = [];
            let facing = 'back';
            let startedKey = -1;
            let finished = 0;
            /** The hardware does the next thing that it was asked to. */
            async function answer() {
                if (finished < captures.length) return captures[finished++].finish();
                if (!state().isActive || startedKey === state().previewKey) return;
                startedKey = state().previewKey;
                start();
            }

            for (const step of steps) {
                if (step === 'answer') await answer();
                else session.setVisibility(step === 'cover' ? 'covered' : 'shown');
                if (step === 'flash') session.toggleFlash();
                if (step === 'flip') {
                    facing = facing === 'back' ? 'front' : 'back';
                    session.setFacing(facing);
                }
                if (step === 'shoot') {
                    taps.push({ facing, flash: state().isFlashOn && facing === 'back' });
                    session.shoot();
                }
            }
            session.setVisibility('covered');
            for (const _ of countTo(2 * taps.length)) await answer();

            expect(captures).toMatchObject(taps);
            expect(photos().map((photo) => photo.cameraFacing)).toEqual(
                taps.map((tap) => tap.facing)
            );
            expect(state()).toMatchObject({ facing, isActive: false, loss: undefined });
        }),
        { numRuns: 50 }
    );
});

test('a failed capture leaves no file, and costs no photo before or after it', async () => {
    const { session, state, start, captures, photos, files } = await openSession();
    start();
    await pass();
    const faceCrop = `${files.temporaryFolder}crop.jpg`;
    files.put(faceCrop, 'in use');
    files.intercept = ({ method }) =>
        method === 'move' ? new Promise((resolve) => setTimeout(resolve, 50)) : undefined;
    for (const _ of countTo(3)) session.shoot();
    await captures[0].finish();
    await captures[1].fail();
    await pass(1000);
    await captures[2].finish();
    await pass(1000);
    expect(state().loss).toBe('camera');
    expect(photos().map(({ width }) => width)).toEqual([1, 3]);
    expect(await files.listTemporaryFiles()).toEqual([faceCrop]);
});

test.each([
    ['the camera’s write', 'fail'],
    ['the record’s write', 'finish'],
])('a full disk that refuses %s is named, and nothing is left', async (_, ending) => {
    const { session, state, start, captures, photos, files, track } = await openSession();
    start();
    await pass();
    const before = files.contents();
    files.fill();
    session.shoot();
    await captures[0][ending]();
    expect(state()).toMatchObject({ loss: 'storageFull', isStorageLow: true });
    expect(photos()).toEqual([]);
    expect(files.contents()).toEqual(before);
    expect(track).not.toHaveBeenCalled();
});

test('the warning comes with the photo that leaves less than 100 MB, and goes with it', async () => {
    const { session, state, start, captures, files } = await openSession();
    start();
    async function comeBack() {
        session.setVisibility('covered');
        session.setVisibility('shown');
        await pass();
    }
    files.capacityBytes = files.usedBytes() + 100_000_000;
    await comeBack();
    expect(state().isStorageLow).toBe(false);
    session.shoot();
    await captures[0].finish();
    expect(state()).toMatchObject({ isStorageLow: true, loss: undefined });
    files.capacityBytes *= 2;
    await comeBack();
    expect(state().isStorageLow).toBe(false);
});
