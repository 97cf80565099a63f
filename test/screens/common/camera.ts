import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import type { Photo } from '@/lib/catalog/records';
import type { AppDriver } from './app-driver';
import { getButton } from './locators';

/** The chart's ground, and the side of the red square at its centre as a share of its width. */
export const CHART = { grey: 100, square: 0.1 };

const CHART_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800">
    <rect width="600" height="800" fill="rgb(100,100,100)"/>
    <rect x="270" y="370" width="60" height="60" fill="#F00"/>
    <rect x="60" y="200" width="90" height="90" fill="#00F"/></svg>`;

export function cameraOn(page: Page) {
    return {
        preview: page.getByRole('img', { name: /camera preview/ }),
        /** There only while the stand-in camera runs. */
        picture: page.getByTestId('live-picture'),
        shutter: getButton(page, 'Take photo'),
        library: getButton(page, 'Library'),
        lastPhoto: getButton(page, 'Last photo'),
        flip: getButton(page, 'Switch camera'),
        flash: page.getByRole('switch', { name: 'Flash' }),
        zoom: page.getByRole('slider', { name: 'Zoom' }),
        exposure: page.getByRole('slider', { name: 'Brightness' }),
        sun: page.getByTestId('sun'),
        focusSquare: page.getByTestId('focus-square'),
    };
}

/** Points the running camera at a grey chart with a red centre and a blue mark at its top left. */
export async function showChart(page: Page) {
    await page.evaluate(
        (uri) => window.cubbyroll.setScene({ kind: 'image', uri }),
        `data:image/svg+xml,${encodeURIComponent(CHART_SVG)}`
    );
    await expect(cameraOn(page).picture).toBeVisible();
}

/** Measures a picture of the chart, turned by its EXIF orientation. */
export async function readChart(image: Buffer) {
    const upright = sharp(image).autoOrient().removeAlpha();
    const { data, info } = await upright.raw().toBuffer({ resolveWithObject: true });
    const pixel = (x: number, y: number) => {
        const at = 3 * (Math.floor(y * info.height) * info.width + Math.floor(x * info.width));
        return { red: data[at], green: data[at + 1], blue: data[at + 2] };
    };
    const middleRow = Array.from({ length: 1000 }, (_, x) => pixel(x / 1000, 0.5));
    const redShare = middleRow.filter(({ red, green }) => red > green + 80).length / 1000;
    const markHeight = info.width > info.height ? 0.15 : 0.3;
    const isBlue = (x: number) => pixel(x, markHeight).blue > pixel(x, markHeight).green + 80;
    return {
        /** To the nearest half. */
        zoom: Math.round((2 * redShare) / CHART.square) / 2,
        grey: pixel(0.04, 0.7).green,
        mark: (isBlue(0.17) && 'top left') || (isBlue(0.83) && 'top right'),
        width: info.width,
        height: info.height,
    };
}

export async function readPreview(page: Page) {
    return readChart(await cameraOn(page).preview.screenshot());
}

/** Taps the shutter, and gives the photo once it is saved. */
export async function takePhoto(page: Page, app: AppDriver): Promise<Photo> {
    const before = (await app.entries()).length;
    await cameraOn(page).shutter.tap();
    await expect.poll(() => app.entries()).toHaveLength(before + 1);
    return (await app.entries())[0].photo;
}

export async function bytesOf(page: Page, { fileUri }: Photo): Promise<Buffer> {
    const bytes = await page.evaluate((storedUri) => {
        const { files, catalog } = window.cubbyroll;
        return files.readBytes(catalog.resolve(storedUri));
    }, fileUri);
    return Buffer.from(bytes);
}

/** Sends the app to the background, or brings it back. */
export function setVisibility(page: Page, state: 'hidden' | 'visible') {
    return page.evaluate((value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
    }, state);
}
