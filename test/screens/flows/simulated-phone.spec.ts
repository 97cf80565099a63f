import type { Page } from '@playwright/test';
import { expect, test } from '../common/fixtures';
import { filterChip, photoCell, photoCells } from '../common/library';
import { referencePhotos } from '../common/seeds';
import { CLASS_OF_24 } from '../common/tagging';

const shutter = (page: Page) => page.getByRole('button', { name: 'Take photo' });
const openLibrary = (page: Page) => page.getByRole('button', { name: 'Library' }).tap();

test('a photo is still shown after a reload and after a hard reload', async ({ page, app }) => {
    await app.open();
    await shutter(page).tap();
    await expect.poll(() => app.entries()).toHaveLength(1);
    const [{ photo }] = await app.entries();
    const session = await page.context().newCDPSession(page);

    for (const ignoreCache of [false, true]) {
        await Promise.all([
            page.waitForEvent('load'),
            session.send('Page.reload', { ignoreCache }),
        ]);
        await openLibrary(page);
        await expect(photoCell(page, photo.id).locator('img')).not.toHaveJSProperty(
            'naturalWidth',
            0
        );
    }
});

test('a covered screen is out of reach and keeps its list short', async ({ page, app }) => {
    await app.open({ photos: 90 });
    await openLibrary(page);
    await expect(photoCells(page).first()).toBeVisible();
    await expect(shutter(page)).toHaveCount(0);

    await app.goTo('Settings');
    await expect(photoCells(page)).toHaveCount(0);
    await page.getByRole('button', { name: 'Back' }).tap();
    await expect(photoCells(page).first()).toBeVisible();
    expect(await photoCells(page).count()).toBeLessThan(60);
});

test.describe('with a mouse', () => {
    test.use({ hasTouch: false, isMobile: false });

    test('the wheel scrolls the filter row horizontally', async ({ page, app }) => {
        await app.open({ children: CLASS_OF_24 });
        await app.goTo('Library');
        await filterChip(page, 'Untagged').hover();
        await expect(filterChip(page, 'Child X')).not.toBeInViewport();

        await page.mouse.wheel(0, 2000);
        await expect(filterChip(page, 'Child X')).toBeInViewport();
    });
});

test('a seed gives its photos in order, with their tags and suggestions', async ({ app }) => {
    const { photoIds, childIds } = await app.open({
        photos: [
            { faces: ['Leo', 'Mia'] },
            { faces: ['Omar', 'Leo'], named: ['Leo'], exported: true },
            ...referencePhotos('Mia'),
        ],
    });
    const entries = await app.entries();

    expect(entries.map(({ photo }) => photo.id)).toEqual(photoIds);
    expect(entries[0].suggestions).toMatchObject([
        { childId: childIds.Mia, faceId: entries[0].faces[1].id, state: 'pending' },
    ]);
    expect(entries[1].faces.map(({ childId }) => childId)).toEqual([null, childIds.Leo]);
    expect(entries[1].photo.exportedAt).not.toBeNull();
});

test('the files refuse what a phone refuses', async ({ page, app }) => {
    await app.close();
    const outcomes = await page.evaluate(async () => {
        const { files, switches } = window.cubbyroll;
        const at = (path: string) => files.documentFolder + path;
        const refusal = (attempt: Promise<unknown>) => attempt.then(() => 'allowed', String);
        await files.makeFolder(at('a/b/'));
        await files.makeFolder(at('ab/'));
        await files.write(at('a/b/one'), 'one');
        await files.write(at('ab/two'), 'two');
        const refusals = [
            await refusal(files.write(at('missing/file'), 'text')),
            await refusal(files.move(at('a/b/one'), at('ab/two'))),
            await refusal(files.copy(at('a/b/one'), at('ab/two'))),
            await refusal(files.readText(at('a/none'))),
        ];
        switches.setState({ fullStorage: true });
        refusals.push(await refusal(files.write(at('ab/cut'), '12345678')));
        await files.remove(at('a/'));
        return {
            refusals,
            cut: await files.readText(at('ab/cut')),
            gone: await files.list(at('a/b/')),
        };
    });

    expect(outcomes).toEqual({
        refusals: [
            'No such folder',
            'Already exists',
            'Already exists',
            'No such file',
            'No space',
        ].map((reason) => expect.stringContaining(reason)),
        cut: '1234',
        gone: [],
    });
    expect(await app.listFiles()).toEqual(['ab/cut', 'ab/two']);
});
