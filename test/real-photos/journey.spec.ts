import { MIN_REFERENCES } from '@/lib/suggestions/utils/suggestion-rule';
import { expect, test } from '../screens/common/fixtures';
import { filterChip, openFromLibrary, photoCell } from '../screens/common/library';
import {
    pressShutter,
    suggestionCards,
    tagAsNewChild,
    untilAnalysed,
} from '../screens/common/suggestions';
import { readPeople } from './people';

test('the core job runs on real photos', async ({ app, page, touch }) => {
    const [[queryPath, ...firstPaths], secondPaths, [strangerPath]] = readPeople(
        process.env.PEOPLE_DIRECTORY
    );
    const openLibrary = () => page.getByRole('button', { name: 'Library' }).tap();
    async function capturePhoto(jpegPath: string) {
        await app.showJpeg(jpegPath);
        await pressShutter(page, app);
        await untilAnalysed(app);
        return (await app.entries())[0];
    }
    /** A photo with a bystander is not a reference, so this may take more than three photos. */
    async function captureReferences(jpegPaths: string[]) {
        const entries = [];
        for (const jpegPath of jpegPaths) {
            entries.push(await capturePhoto(jpegPath));
            const referenceCount = entries.filter(({ faces }) => faces.length === 1).length;
            if (referenceCount === MIN_REFERENCES) return entries.map(({ photo }) => photo.id);
        }
        throw new Error(`Expected ${MIN_REFERENCES} single-face photos in ${jpegPaths.join(', ')}`);
    }

    await app.open();
    const firstIds = await captureReferences(firstPaths);
    const secondIds = await captureReferences(secondPaths);
    await openLibrary();
    await tagAsNewChild(page, touch, firstIds, 'First');
    await tagAsNewChild(page, touch, secondIds, 'Second');
    await page.getByRole('button', { name: 'Back' }).tap();

    // The stranger goes first, so that he has been matched by the time any card shows.
    const stranger = await capturePhoto(strangerPath);
    expect(stranger.faces).toContainEqual(expect.objectContaining({ matchable: true }));
    const queryId = (await capturePhoto(queryPath)).photo.id;

    await openLibrary();
    await openFromLibrary(page, 'Suggestions');
    await expect(suggestionCards(page, 'First')).toHaveCount(1);
    const suggestions = (await app.entries()).flatMap((entry) => entry.suggestions);
    expect(suggestions).toMatchObject([{ photoId: queryId, state: 'pending' }]);
    await suggestionCards(page).getByRole('button', { name: 'Accept' }).tap();
    await expect(suggestionCards(page)).toContainText('Accepted');

    await app.restart();
    await openLibrary();
    await filterChip(page, 'First').tap();
    await expect(photoCell(page, queryId)).toHaveAccessibleName(/First$/);
    expect((await app.entries())[0].tags).toMatchObject([{ source: 'suggestion' }]);
});
