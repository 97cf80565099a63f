import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useI18n } from '@/hooks/use-i18n';
import { useSaveAttempt } from '@/hooks/use-save-attempt';
import { ChildNameError, MAX_NAME_LENGTH } from '@/lib/catalog/child-name';

export interface NameForm {
    text: string;
    /** Why the name was refused. */
    error?: string;
    isSaving: boolean;
    edit(text: string): void;
    /** Says whether `write` saved the name. A name that was not saved stays in the field. */
    submit(write: (typedName: string) => Promise<unknown>): Promise<boolean>;
}

export function useNameForm(initialText = ''): NameForm {
    const { t } = useI18n();
    const attemptSave = useSaveAttempt();
    const [field, setField] = useState<Pick<NameForm, 'text' | 'error'>>({ text: initialText });
    const [writesUnderWay, setWritesUnderWay] = useState(0);

    async function submit(write: (typedName: string) => Promise<unknown>) {
        const typedName = field.text;
        let error: string | undefined;
        setWritesUnderWay((count) => count + 1);
        const isWritten = await attemptSave(
            write(typedName).catch((cause) => {
                if (!(cause instanceof ChildNameError)) throw cause;
                const values = { name: typedName.trim(), max: MAX_NAME_LENGTH };
                error = t(`tagging.name.${cause.reason}`, values);
                AccessibilityInfo.announceForAccessibility(error);
            })
        );
        setWritesUnderWay((count) => count - 1);
        if (isWritten && error === undefined) return true;
        setField(({ text }) => ({ text: text || typedName, error }));
        return false;
    }

    return { ...field, isSaving: writesUnderWay > 0, edit: (text) => setField({ text }), submit };
}
