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
    const [first, second, stranger] = readPeople(process.env.PEOPLE_FOLDER);
    const openLibrary = () => page.getByRole('button', { name: 'Library' }).tap();
    async function shoot(jpegPaths: string[]) {
        const photoIds = [];
        for (const jpegPath of jpegPaths) {
            await app.showJpeg(jpegPath);
            photoIds.push(await pressShutter(page, app));
        }
        await untilAnalysed(app);
        return photoIds;
    }

    await app.open();
    const firstIds = await shoot(first.slice(0, 3));
    const secondIds = await shoot(second.slice(0, 3));
    await openLibrary();
    await tagAsNewChild(page, touch, firstIds, 'First');
    await tagAsNewChild(page, touch, secondIds, 'Second');
    await page.getByRole('button', { name: 'Back' }).tap();

    // The stranger goes first, so that he has been matched by the time any card shows.
    await shoot([stranger[0]]);
    expect((await app.entries())[0].faces).toContainEqual(
        expect.objectContaining({ matchable: true })
    );
    const [fourthId] = await shoot([first[3]]);

    await openLibrary();
    await openFromLibrary(page, 'Suggestions');
    await expect(suggestionCards(page, 'First')).toHaveCount(1);
    const suggestions = (await app.entries()).flatMap((entry) => entry.suggestions);
    expect(suggestions).toMatchObject([{ photoId: fourthId, state: 'pending' }]);
    await suggestionCards(page).getByRole('button', { name: 'Accept' }).tap();
    await expect(suggestionCards(page)).toContainText('Accepted');

    await app.restart();
    await openLibrary();
    await filterChip(page, 'First').tap();
    await expect(photoCell(page, fourthId)).toHaveAccessibleName(/First$/);
    expect((await app.entries())[0].tags).toMatchObject([{ source: 'suggestion' }]);
});
