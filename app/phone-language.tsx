import { useCalendars, useLocales } from 'expo-localization';
import { type PropsWithChildren, useMemo } from 'react';
import { I18nProvider } from '@/hooks/use-i18n';
import { createDateFormats } from '@/locales/dates';
import { chooseLocale, createTranslator } from '@/locales/translator';

/** Follows the phone's languages and clock, also when they change while the app runs. */
export function PhoneLanguage({ children }: PropsWithChildren) {
    const locale = chooseLocale(useLocales().map(({ languageTag }) => languageTag));
    const [{ uses24hourClock }] = useCalendars();
    const i18n = useMemo(
        () => ({ t: createTranslator(locale), ...createDateFormats(locale, uses24hourClock) }),
        [locale, uses24hourClock]
    );
    return <I18nProvider value={i18n}>{children}</I18nProvider>;
}
