import { I18n } from 'i18n-js';
import { languages, type MessageKey } from './languages';

export type Translate = (key: MessageKey, values?: Record<string, string | number>) => string;

/** The first of the phone's preferred tags, such as `es-MX`, whose language the app speaks. */
export function chooseLocale(preferredTags: readonly string[]): string {
    return preferredTags.find((tag) => languageOf(tag) in languages) ?? 'en';
}

export function createTranslator(locale: string): Translate {
    const numbers = new Intl.NumberFormat(locale);
    const i18n = new I18n(languages, { locale: languageOf(locale), enableFallback: true });
    i18n.pluralization.register('ja', () => ['other']);
    // The library fills placeholders in turn, so it would also fill one typed into a name.
    i18n.interpolate = (_, message, values) =>
        message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) =>
            typeof values[name] === 'number' ? numbers.format(values[name]) : values[name]
        );
    return (key, values) => i18n.t(key, values);
}

function languageOf(tag: string): string {
    return tag.replace(/-.*/, '').toLowerCase();
}
