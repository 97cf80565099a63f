import { expect, test } from '../common/fixtures';
import { actOnSelection, expectSelected, selectionToolbar, selectPhotos } from '../common/library';
import { hashesOfOriginals, readOutbox } from '../common/outgoing';
import { referencePhotos } from '../common/seeds';

/** Timed in the page, so that a busy machine cannot stretch it into two separate taps. */
const doubleTap = (button) =>
    button.evaluate(async (element) => {
        element.click();
        await new Promise((resume) => setTimeout(resume, 100));
        element.click();
    });

test('a double tap in the Viewer shares, or exports, the shown photo once', async ({
    page,
    app,
    touch,
}) => {
    const { photoIds } = await app.open({ photos: [{ faces: ['Mia'] }, { faces: ['Leo'] }] });
    await app.goTo('Viewer', { photoId: photoIds[1], filter: 'all' });
    await touch.hold();

    await doubleTap(page.getByRole('button', { name: 'Share' }));
    await doubleTap(page.getByRole('button', { name: 'Export' }));
    await expect(page.getByText('Exported 1 photo', { exact: true })).toBeVisible();
    await expect(page.locator('[aria-busy=true]')).toHaveCount(0);

    const [sha256] = await hashesOfOriginals(page, [photoIds[1]]);
    expect(await readOutbox(page)).toMatchObject({
        shares: [[{ sha256 }]],
        phoneLibrary: [{ sha256 }],
    });
});

test('Delete asks first and says that there is no trash; Cancel keeps the selection', async ({
    page,
    app,
    touch,
}) => {
    const { photoIds } = await app.open({ photos: 3 });
    await app.goTo('Library');
    await selectPhotos(page, touch, photoIds.slice(0, 2));
    const question = page.getByRole('alertdialog', { name: 'Delete 2 photos?' });

    await actOnSelection(page, 'Delete');
    await expect(question).toContainText('There is no trash');
    await question.getByRole('button', { name: 'Cancel' }).tap();
    await expectSelected(page, 2);
    expect(await app.entries()).toHaveLength(3);

    await actOnSelection(page, 'Delete');
    await question.getByRole('button', { name: 'Delete' }).tap();
    await expect(selectionToolbar(page)).toBeHidden();
    await expect.poll(() => app.entries()).toMatchObject([{ photo: { id: photoIds[2] } }]);
});

test('Delete warns when a child would be left with too few reference faces', async ({
    page,
    app,
    touch,
}) => {
    const { photoIds } = await app.open({ photos: referencePhotos('Mia') });
    await app.goTo('Library');
    await selectPhotos(page, touch, photoIds.slice(0, 1));

    await actOnSelection(page, 'Delete');

    await expect(page.getByRole('alertdialog')).toContainText('Suggestions for 1 child will stop');
});
