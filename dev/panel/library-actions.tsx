import type { Handle } from '@/dev/handle';
import type { LibraryContent, LibraryControls } from './use-simulated-phone';

export interface LibraryActionsProps {
    phone: Handle;
    libraryControls: LibraryControls;
    onRestart(): void;
}

export function LibraryActions({ phone, libraryControls, onRestart }: LibraryActionsProps) {
    const { isBusy, errorMessage, replaceLibrary } = libraryControls;

    function confirmReplacement(content: LibraryContent) {
        const { catalog } = phone;
        const hasRecords = catalog && (catalog.count('all') > 0 || catalog.children().length > 0);
        if (hasRecords && !confirm('Remove the photos and children on the simulated phone?'))
            return;
        onRestart();
        replaceLibrary(content);
    }

    return (
        <>
            <fieldset className="panel-row" disabled={isBusy}>
                <button
                    type="button"
                    className="panel-primary"
                    onClick={() => confirmReplacement('sampleClass')}
                >
                    Load sample class
                </button>
                <button type="button" onClick={() => confirmReplacement('empty')}>
                    Reset
                </button>
            </fieldset>
            {errorMessage && <p role="alert">That did not finish. {errorMessage}</p>}
        </>
    );
}
