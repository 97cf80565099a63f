import type { ComponentProps } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/button';
import { useI18n } from '@/hooks/use-i18n';
import type { AddChildForm } from '../hooks/use-add-child';
import { NameField } from './name-field';

interface Props extends Pick<ComponentProps<typeof NameField>, 'Input'> {
    form: AddChildForm;
}

export function AddChildField({ form, Input }: Props) {
    const { t } = useI18n();
    return (
        <NameField
            label={t('tagging.addChild')}
            form={form}
            Input={Input}
            // Return on an empty field ends a run of names.
            onSubmit={form.text === '' ? Keyboard.dismiss : form.add}
        >
            <Button
                fill="tinted"
                label={t('tagging.add')}
                disabled={form.text === ''}
                onPress={() => form.add()}
            />
        </NameField>
    );
}
