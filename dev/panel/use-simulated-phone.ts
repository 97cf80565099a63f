import { useRef, useState } from 'react';
import { CLOSED_APP_ADDRESS } from '@/dev/addresses';
import type { Handle } from '@/dev/handle';
import type { LoadProgress } from '@/dev/sample-class/load-sample-class';

export type LibraryContent = 'empty' | 'sampleClass';

export interface LibraryControls {
    isBusy: boolean;
    errorMessage: string | undefined;
    /** Closes the app, erases the phone, writes `content` and launches the app again. */
    replaceLibrary(content: LibraryContent): Promise<void>;
}

/** Connects to the simulated phone in an iframe. Each load of the iframe gives a new `phone`. */
export function useSimulatedPhone() {
    const iframeRef = useRef<HTMLIFrameElement>(null);
    const [phone, setPhone] = useState<Handle>();
    const [isBusy, setIsBusy] = useState(false);
    const [progress, setProgress] = useState<LoadProgress>();
    const [errorMessage, setErrorMessage] = useState<string>();

    function connectPhone() {
        setPhone(iframeRef.current?.contentWindow?.cubbyroll);
    }

    async function replaceLibrary(content: LibraryContent) {
        const iframe = iframeRef.current;
        if (!iframe?.contentWindow) return;
        setIsBusy(true);
        setErrorMessage(undefined);
        iframe.contentWindow.location.replace(CLOSED_APP_ADDRESS);
        await new Promise((resolve) => iframe.addEventListener('load', resolve, { once: true }));
        const closedPhone = iframe.contentWindow.cubbyroll;
        try {
            await closedPhone.erase();
            if (content === 'sampleClass') await closedPhone.loadSampleClass(setProgress);
        } catch (error) {
            setErrorMessage(String(error));
        }
        await closedPhone.launch();
        setProgress(undefined);
        setIsBusy(false);
    }

    const libraryControls: LibraryControls = { isBusy, errorMessage, replaceLibrary };
    return { iframeRef, connectPhone, phone, progress, libraryControls };
}
