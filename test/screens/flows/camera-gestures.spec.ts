import {
    bytesOf,
    CHART,
    cameraOn,
    readChart,
    readPreview,
    setVisibility,
    showChart,
    takePhoto,
} from '../common/camera';
import { expect, test } from '../common/fixtures';
import { centreOf } from '../common/touch';

const VALUE = 'aria-valuetext';

test.beforeEach(async ({ page, app }) => {
    await app.open();
    await showChart(page);
});

/** Gives a function that lists the times, in ms, at which a focus square came or went. */
async function watchFocusSquare(page) {
    const times = await page.evaluateHandle(() => {
        const changes = [];
        new MutationObserver(() => {
            const isShown = document.querySelector('[data-testid=focus-square]') !== null;
            if (isShown !== (changes.length % 2 === 1)) changes.push(performance.now());
        }).observe(document.body, { childList: true, subtree: true });
        return changes;
    });
    return () => times.jsonValue();
}

test('check 2: a pinch past the limit stops at the maximum, which the label shows', async ({
    page,
    app,
    touch,
}) => {
    const camera = cameraOn(page);
    await expect(camera.zoom).toHaveText('1.0×');
    await touch.pinch(camera.preview, { from: 40, to: 300 });
    await touch.pinch(camera.preview, { from: 40, to: 300 });
    await expect(camera.zoom).toHaveText('8.0×');
    await expect.poll(() => readPreview(page)).toMatchObject({ zoom: 8 });
    const photo = await takePhoto(page, app);
    expect(await readChart(await bytesOf(page, photo))).toMatchObject({ zoom: 8 });

    await touch.pinch(camera.preview, { from: 300, to: 40 });
    await touch.pinch(camera.preview, { from: 300, to: 40 });
    await expect(camera.zoom).toHaveText('1.0×');
    await expect.poll(() => readPreview(page)).toMatchObject({ zoom: 1 });
});

test('a pinch goes on from where the last one ended', async ({ page, touch }) => {
    const camera = cameraOn(page);
    const zoom = async () => Number.parseFloat(await camera.zoom.innerText());
    await touch.pinch(camera.preview, { from: 120, to: 280 });
    const first = await zoom();
    expect(first).toBeGreaterThan(1.5);
    await touch.pinch(camera.preview, { from: 120, to: 280 });
    expect((await zoom()) / first).toBeCloseTo(first, 0);
});

test('a tap on the zoom label steps between 1× and 2×, and does not focus', async ({
    page,
    touch,
}) => {
    const camera = cameraOn(page);
    const squareChanges = await watchFocusSquare(page);
    await touch.tap(camera.zoom);
    await expect(camera.zoom).toHaveAttribute(VALUE, '2.0×');
    await expect.poll(() => readPreview(page)).toMatchObject({ zoom: 2 });
    await touch.tap(camera.zoom);
    await expect(camera.zoom).toHaveText('1.0×');
    expect(await squareChanges()).toEqual([]);
});

test('check 3: a swipe up raises the slider and brightens the preview until the next tap', async ({
    page,
    app,
    touch,
}) => {
    const camera = cameraOn(page);
    const grey = async () => (await readPreview(page)).grey;
    await expect.poll(grey).toBe(CHART.grey);
    const atRest = await centreOf(camera.sun);

    const start = await centreOf(camera.preview);
    await touch.down(start);
    await touch.moveTo({ x: start.x, y: start.y - 120 });
    await expect.poll(grey).toBeGreaterThan(CHART.grey * 1.3);
    await expect(camera.exposure).toHaveText(/^\+1\.\d$/);
    expect((await centreOf(camera.sun)).y).toBeLessThan(atRest.y - 30);
    const held = await camera.exposure.innerText();

    await touch.up();
    // Longer than the focus square stays.
    await touch.hold(2000);
    await expect(camera.exposure).toHaveText(held);
    const photo = await readChart(await bytesOf(page, await takePhoto(page, app)));
    expect(photo.grey).toBeGreaterThan(CHART.grey * 1.3);
    expect(Math.abs((await grey()) - photo.grey)).toBeLessThan(3);

    await touch.tap(start);
    await expect(camera.exposure).toHaveAttribute(VALUE, '0.0 EV');
    await expect.poll(grey).toBe(CHART.grey);
    expect(await centreOf(camera.sun)).toEqual(atRest);
});

for (const unit of ['EV', 'whole steps']) {
    test(`the slider ends at ±2.0 on a camera that counts in ${unit}`, async ({ page, touch }) => {
        const camera = cameraOn(page);
        if (unit !== 'EV') {
            await touch.tap(camera.flip);
            await expect(camera.preview).toHaveAccessibleName(/Front/);
            await expect(camera.picture).toBeVisible();
        }
        const { x, y } = await centreOf(camera.preview);
        const ev = async () => 2.2 * Math.log2((await readPreview(page)).grey / CHART.grey);
        await touch.swipe({ x, y }, { dy: -240 });
        await expect(camera.exposure).toHaveText('+2.0');
        await expect.poll(ev).toBeCloseTo(2, 1);
        await touch.swipe({ x, y: y - 220 }, { dy: 440 });
        await expect(camera.exposure).toHaveText('−2.0');
        await expect.poll(ev).toBeCloseTo(-2, 1);
    });
}

test('a tap shows the square at that point for a second and a half', async ({ page, touch }) => {
    const camera = cameraOn(page);
    await page.clock.install();
    await page.clock.pauseAt(Date.now() + 60_000);
    await touch.tap({ x: 100, y: 300 });
    await expect
        .poll(() => centreOf(camera.focusSquare))
        .toEqual({ x: expect.closeTo(100, 0), y: expect.closeTo(300, 0) });
    await page.clock.runFor(1450);
    await expect(camera.focusSquare).toBeVisible();
    await page.clock.runFor(100);
    await expect(camera.focusSquare).toBeHidden();
});

test('no gesture sets off another', async ({ page, touch }) => {
    const camera = cameraOn(page);
    const squareChanges = await watchFocusSquare(page);
    const { x, y } = await centreOf(camera.preview);

    await touch.drag({ x, y }, { x, y: y - 60 });
    await expect(camera.exposure).toHaveText(/^\+0\.\d$/);
    const exposure = await camera.exposure.innerText();
    await touch.drag({ x: x - 100, y }, { x: x + 100, y: y - 40 });
    await touch.down({ x: x - 40, y }, { x: x + 40, y });
    await touch.up();
    await expect(camera.zoom).toHaveText('1.0×');

    // Her thumb lands first and rests, while one finger travels straight up.
    const thumb = { x, y: y + 60 };
    await touch.down(thumb);
    await touch.down(thumb, { x, y: y - 20 });
    await touch.moveTo(thumb, { x, y: y - 180 });
    await expect(camera.zoom).not.toHaveText('1.0×');
    await touch.up();

    await expect(camera.exposure).toHaveText(exposure);
    expect(await squareChanges()).toEqual([]);
});

test('the finger that stays after a pinch changes nothing', async ({ page }) => {
    const camera = cameraOn(page);
    const { x, y } = await centreOf(camera.preview);
    const input = await page.context().newCDPSession(page);
    const send = (type, ...touchPoints) =>
        input.send('Input.dispatchTouchEvent', { type, touchPoints });
    const apart = (gap) => [
        { id: 0, x: x - gap, y },
        { id: 1, x: x + gap, y },
    ];
    await send('touchStart', ...apart(40));
    for (let gap = 45; gap <= 100; gap += 5) await send('touchMove', ...apart(gap));
    const [staying, lifted] = apart(100);
    await send('touchEnd', lifted);
    await expect(camera.zoom).not.toHaveText('1.0×');
    const zoom = await camera.zoom.innerText();
    for (let up = 10; up <= 120; up += 10) await send('touchMove', { ...staying, y: y - up });
    await send('touchEnd');
    await expect(camera.zoom).toHaveText(zoom);
    await expect(camera.exposure).toHaveAttribute(VALUE, '0.0 EV');
});

test('a pinch and a swipe render nothing outside their own controls', async ({ page, touch }) => {
    const camera = cameraOn(page);
    await expect(camera.exposure).toBeVisible();
    // React gives an element a new props object each time that it renders it.
    const findRendered = await page.evaluateHandle(() => {
        const propsOf = (element) =>
            element[Object.keys(element).find((key) => key.startsWith('__reactProps'))];
        const before = [...document.querySelectorAll('*')].map((each) => [each, propsOf(each)]);
        return () =>
            before
                .filter(([element, props]) => propsOf(element) !== props)
                .map(([element]) => element.closest('[role=slider]')?.ariaLabel ?? 'elsewhere');
    });
    await touch.pinch(camera.preview, { from: 60, to: 280 });
    await touch.swipe(camera.preview, { dy: -160 });
    await expect(camera.exposure).toHaveText(/^\+/);
    expect(new Set(await findRendered.evaluate((find) => find()))).toEqual(
        new Set(['Zoom', 'Brightness'])
    );
});

test('zoom and exposure outlast a restart of the camera, and a flip resets them', async ({
    page,
    touch,
}) => {
    const camera = cameraOn(page);
    await touch.tap(camera.zoom);
    const { x, y } = await centreOf(camera.preview);
    // Not `swipe`: it ends in a fling, during which Chromium suppresses the next tap's click.
    await touch.drag({ x, y }, { x, y: y - 240 });
    const chosen = { zoom: 2, grey: expect.closeTo(188, -1) };
    await expect.poll(() => readPreview(page)).toMatchObject(chosen);

    await setVisibility(page, 'hidden');
    await expect(camera.picture).toBeHidden();
    await setVisibility(page, 'visible');
    await expect.poll(() => readPreview(page)).toMatchObject(chosen);
    await expect(camera.zoom).toHaveText('2.0×');

    await touch.tap(camera.flip);
    await expect.poll(() => readPreview(page)).toMatchObject({ zoom: 1, grey: CHART.grey });
    await expect(camera.zoom).toHaveText('1.0×');
    await expect(camera.exposure).toHaveAttribute(VALUE, '0.0 EV');
});
