import { createDateFormats } from '@/locales/dates';
import { languages } from '@/locales/languages';
import { expect, test } from '../common/fixtures';
import { getButton, getHeading } from '../common/locators';
import { referencePhotos } from '../common/seeds';

/** The child's name and avatar initial, which no locale file contains. */
const USER_TEXTS = ['Mia', 'M'];

/** Japanese has no spaces, so each non-Latin letter is one word. */
const splitWords = (text) => text.match(/\p{Script=Latin}+|\p{L}/gu) ?? [];

/** Returns every string in the `messages` tree, without placeholders. */
function flattenMessages(messages) {
    if (typeof messages === 'string') return [messages.replace(/%\{\w+\}/g, ' ')];
    return Object.values(messages).flatMap(flattenMessages);
}

/** Returns every text node and accessibility label, including those of covered screens. */
function readLabels(page) {
    return page.evaluate(() => {
        const labels = [];
        for (const element of document.querySelectorAll('body :not(script, style, noscript)')) {
            for (const node of element.childNodes) {
                if (node instanceof Text) labels.push(node.data);
            }
            for (const attribute of ['aria-label', 'aria-valuetext', 'placeholder', 'alt']) {
                if (element.hasAttribute(attribute)) labels.push(element.getAttribute(attribute));
            }
        }
        return labels;
    });
}

/** Visits every screen, locating its controls by `messages`, and returns all their labels. */
async function collectAllLabels({ page, app }, messages) {
    const { photoIds, childIds } = await app.open({
        settings: { onboardingSeen: false },
        photos: [
            { faces: ['Mia'] },
            { faces: ['Mia', 'Leo'], tags: ['Mia'], daysAgo: 9 },
            ...referencePhotos('Mia'),
        ],
    });
    const labels = [];
    async function collectWhenVisible(locator) {
        await expect(locator).toBeVisible();
        labels.push(...(await readLabels(page)));
    }

    for (const name of [
        messages.settings.firstRun.start,
        messages.camera.library,
        messages.library.settings,
    ]) {
        await collectWhenVisible(getButton(page, name));
        await getButton(page, name).tap();
    }
    await collectWhenVisible(getHeading(page, messages.settings.title));
    await app.goTo('Suggestions');
    await collectWhenVisible(getButton(page, messages.suggestions.accept));
    await app.goTo('PartlyTagged');
    await collectWhenVisible(getHeading(page, messages.library.partlyTagged.title));
    await app.goTo('Children');
    await collectWhenVisible(getHeading(page, messages.children.title));
    await app.goTo('Child', { childId: childIds.Mia });
    await collectWhenVisible(getHeading(page, messages.suggestions.references.title));
    await app.goTo('Viewer', { photoId: photoIds[0], filter: 'all' });
    await collectWhenVisible(getButton(page, messages.viewer.faces));
    await getButton(page, messages.viewer.faces).tap();
    await getButton(page, messages.photoActions.tag).tap();
    await collectWhenVisible(page.getByRole('checkbox', { name: 'Mia' }));
    return labels;
}

/** Returns the labels with a word that is neither in `language`'s messages nor in a date. */
async function findUntranslatedLabels({ page, app }, { language, dateLocale }) {
    const messages = languages[language];
    const labels = await collectAllLabels({ page, app }, messages);
    const { formatDay, formatTime } = createDateFormats(dateLocale, null);
    const dates = (await app.entries()).flatMap(({ photo }) => [
        formatDay(photo.takenAt),
        formatTime(photo.takenAt),
    ]);
    const expectedWords = new Set(
        [...flattenMessages(messages), ...dates, ...USER_TEXTS].flatMap(splitWords)
    );
    return labels.filter((label) => splitWords(label).some((word) => !expectedWords.has(word)));
}

const CASES = [
    { locale: 'en-US', language: 'en', title: 'check 12: every label is in English' },
    { locale: 'es-MX', language: 'es', title: 'every label is in Spanish' },
    { locale: 'de-DE', language: 'de', title: 'every label is in German' },
    { locale: 'ja-JP', language: 'ja', title: 'every label is in Japanese' },
    { locale: 'fr-FR', language: 'en', dateLocale: 'en', title: 'labels fall back to English' },
];

for (const { locale, language, dateLocale = locale, title } of CASES) {
    test.describe(`with device locale ${locale}`, () => {
        test.use({ locale });

        test(title, async ({ page, app }) => {
            const labels = await findUntranslatedLabels({ page, app }, { language, dateLocale });
            expect(labels).toEqual([]);
        });
    });
}
