import { useCatalog } from '@/hooks/use-catalog';
import type { Child } from '@/lib/catalog/records';
import { type NameForm, useNameForm } from './use-name-form';

export interface AddChildForm extends NameForm {
    /** Gives the new child, or undefined once she has been told why not. */
    add(): Promise<Child | undefined>;
}

export function useAddChild(onAdded: (child: Child) => void): AddChildForm {
    const catalog = useCatalog();
    const form = useNameForm();

    async function add() {
        let child: Child | undefined;
        // Emptied before the write ends, as she may already be typing the next name.
        form.edit('');
        await form.submit(async (typedName) => {
            child = await catalog.addChild(typedName);
            onAdded(child);
        });
        return child;
    }

    return { ...form, add };
}
