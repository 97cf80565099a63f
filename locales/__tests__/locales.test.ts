import fc from 'fast-check';
import { createDateFormats } from '../dates';
import { languages } from '../languages';
import { chooseLocale, createTranslator } from '../translator';

function flatten(tree, prefix = '') {
    return Object.entries(tree).flatMap(([name, value]) =>
        typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`)
    );
}

const placeholdersIn = (message) => [...new Set(message.match(/%\{\w+\}/g))].sort();
const english = flatten(languages.en);

test.each(['es', 'de', 'ja'])('%s has every English key and placeholder', (language) => {
    // Japanese has no singular, and a singular may spell its count out.
    const shapeOf = (messages) =>
        Object.fromEntries(
            messages
                .filter(([key]) => language !== 'ja' || !key.endsWith('.one'))
                .map(([key, message]) => [
                    key,
                    placeholdersIn(key.endsWith('.one') ? `%{count}${message}` : message),
                ])
        );
    const translated = flatten(languages[language]);
    expect(shapeOf(translated)).toEqual(shapeOf(english));
    expect(translated.filter(([, message]) => !message.trim())).toEqual([]);
});

test.each(Object.keys(languages))('%s instructions quote control labels exactly', (language) => {
    const t = createTranslator(language);
    expect(t('library.empty.child.message')).toContain(t('library.all'));
    expect(t('library.empty.child.message')).toContain(t('photoActions.tag'));
    expect(t('children.noPhotos.message', { name: 'Mia' })).toContain(t('photoActions.tag'));
});

test.each([
    [['es-MX', 'en-US'], 'Cancelar'],
    [['fr-FR', 'de-CH'], 'Abbrechen'],
    [['ja'], 'キャンセル'],
    [['fr-FR', 'zh-Hant-TW'], 'Cancel'],
    [[], 'Cancel'],
])('a phone that prefers %j reads "%s"', (tags, cancel) => {
    expect(createTranslator(chooseLocale(tags))('common.cancel')).toBe(cancel);
});

test.each(Object.keys(languages))('every %s message shows typed text as typed', (language) => {
    const t = createTranslator(language);
    const typed = fc.oneof(fc.constantFrom('%{count}', '{{name}}', '$&', '<b>'), fc.string());
    fc.assert(
        fc.property(typed, fc.nat(3), (text, count) => {
            for (const [key, message] of english) {
                const names = placeholdersIn(message)
                    .map((placeholder) => placeholder.slice(2, -1))
                    .filter((name) => name !== 'count');
                const values = Object.fromEntries(names.map((name) => [name, text]));
                const shown = t(key.replace(/\.(zero|one|other)$/, ''), { ...values, count });
                expect(shown).not.toMatch(/\[missing|undefined/);
                if (names.length > 0) expect(shown).toContain(text);
            }
        }),
        { numRuns: 20 }
    );
});

test('a photo shows the clock of the place where it was taken', () => {
    const takenAt = '2024-09-12T23:30:00.000-08:00';
    expect(createDateFormats('en-US', null).formatDay(takenAt)).toBe('Thu, Sep 12, 2024');
    expect(createDateFormats('en-US', null).formatTime(takenAt)).toMatch(/^11:30\sPM$/);
    expect(createDateFormats('en-US', true).formatTime(takenAt)).toBe('23:30');
    expect(createDateFormats('ja', null).formatDay(takenAt)).toBe('2024年9月12日(木)');
});
