import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { CLOSED_APP_ADDRESS } from '@/dev/addresses';
import type { Shot } from '@/dev/sample-class/draw-photo';
import type { Seed, Seeded } from '@/dev/seed-library';
import type { Switches } from '@/dev/switches';
import type { PhotoFilter } from '@/lib/catalog/catalog';
import type { Settings } from '@/stores/settings';
import type { Routes } from '@/types/navigation';
import { APP_URL } from './serve-app';

export interface Opening extends Seed {
    switches?: Partial<Switches>;
    /** The first-run card counts as seen, unless `onboardingSeen` is false here. */
    settings?: Partial<Settings>;
}

export type AppDriver = ReturnType<typeof driveApp>;

/** What a test does to the phone around the app. The app itself is worked by touch. */
export function driveApp(page: Page) {
    /** Kills the app. Files and switches can still be read and changed. */
    async function close() {
        await page.goto(new URL(CLOSED_APP_ADDRESS, APP_URL).href);
    }

    async function launch() {
        await page.evaluate(() => window.cubbyroll.launch());
        await page.locator('.phone-notch').waitFor();
        await page.evaluate(() => window.cubbyroll.catalog?.loaded);
    }

    const setSwitches = (switches: Partial<Switches>) =>
        page.evaluate((change) => void window.cubbyroll.switches.setState(change), switches);

    return {
        close,
        launch,
        setSwitches,
        /** Installs the app with this library, and launches it. */
        async open({ switches = {}, settings, ...seed }: Opening = {}): Promise<Seeded> {
            await close();
            await page.evaluate(
                (stored) => localStorage.setItem('settings', JSON.stringify(stored)),
                { onboardingSeen: true, ...settings }
            );
            const seeded =
                seed.photos || seed.children
                    ? await page.evaluate((library) => window.cubbyroll.seed(library), seed)
                    : { photoIds: [], childIds: {} };
            await setSwitches(switches);
            await launch();
            return seeded;
        },
        async restart() {
            await close();
            await launch();
        },
        /** A short cut to a screen, for a test that is not about the way there. */
        goTo: <Name extends keyof Routes>(name: Name, params?: Routes[Name]) =>
            page.evaluate((to) => window.cubbyroll.navigation?.navigate(to.name, to.params), {
                name: String(name),
                params: params as object | undefined,
            }),
        /** Points the camera at drawn children. */
        showShot: (shot: Shot) => page.evaluate((each) => window.cubbyroll.showShot(each), shot),
        /** Points the camera at a JPEG, given by its path or its bytes. */
        async showJpeg(jpeg: string | Buffer) {
            const content = typeof jpeg === 'string' ? await readFile(jpeg) : jpeg;
            await page.evaluate(
                async (uri) => {
                    const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
                    window.cubbyroll.setScene({ kind: 'image', uri, bytes });
                },
                `data:image/jpeg;base64,${content.toString('base64')}`
            );
        },
        /** The running app's records, newest first. */
        entries: (filter: PhotoFilter = 'all') =>
            page.evaluate((wanted) => {
                const { catalog } = window.cubbyroll;
                if (!catalog) throw new Error('The app is not running');
                const ids = catalog.sections(wanted).flatMap(({ photoIds }) => photoIds);
                return ids.flatMap((id) => catalog.entry(id) ?? []);
            }, filter),
        /** Every file below one of the app's two folders, as sorted relative paths. */
        listFiles: (folder: 'documentFolder' | 'cacheFolder' = 'documentFolder') =>
            page.evaluate(async (root) => {
                const { files } = window.cubbyroll;
                const paths = await files.list(files[root]);
                for (const path of paths) {
                    if (!path.endsWith('/')) continue;
                    paths.push(
                        ...(await files.list(files[root] + path)).map((name) => path + name)
                    );
                }
                return paths.filter((path) => !path.endsWith('/')).sort();
            }, folder),
    };
}
