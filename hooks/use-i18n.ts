import type { DateFormats } from '@/locales/dates';
import type { Translate } from '@/locales/translator';
import { createRequiredContext } from '@/utils/required-context';

export const [I18nProvider, useI18n] = createRequiredContext<DateFormats & { t: Translate }>(
    'I18n'
);
