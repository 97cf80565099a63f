import { useEffect, useRef, useState } from 'react';
import type { Handle } from '@/dev/handle';
import { SETTINGS, type Setting } from '@/dev/sample-class/corners';
import { nth } from '@/dev/sample-class/svg';
import { ChildPicker } from './child-picker';
import { useCaptureCount } from './use-capture-count';

type Source =
    | { kind: 'drawing' }
    | { kind: 'webcam' }
    /** `captureOffset` is the capture count at the moment the files were selected. */
    | { kind: 'files'; uris: string[]; captureOffset: number };

/** Each capture advances the scene: to a new pose, or to the next file. */
export function ScenePicker({ phone }: { phone: Handle }) {
    const [source, setSource] = useState<Source>({ kind: 'drawing' });
    const [childNames, setChildNames] = useState(['Mia']);
    const [setting, setSetting] = useState<Setting>('blocks');
    const [errorMessage, setErrorMessage] = useState<string>();
    const fileInputRef = useRef<HTMLInputElement>(null);
    const captureCount = useCaptureCount(phone);
    const fileIndex =
        source.kind === 'files' ? (captureCount - source.captureOffset) % source.uris.length : 0;

    useEffect(() => {
        if (source.kind === 'drawing') {
            phone.showShot({ children: childNames, setting, take: captureCount });
        } else if (source.kind === 'files') {
            phone.setScene({ kind: 'image', uri: nth(source.uris, fileIndex) });
        } else {
            phone.setScene({ kind: 'webcam' });
        }
    }, [phone, source, childNames, setting, captureCount, fileIndex]);

    function selectSource(nextSource: Source) {
        setErrorMessage(undefined);
        setSource(nextSource);
    }

    function selectFiles(input: HTMLInputElement) {
        const files = [...(input.files ?? [])];
        // Selecting the same files again fires no change event unless the value is cleared.
        input.value = '';
        if (files.length === 0) return;
        Promise.all(files.map(createImageUri)).then(
            (uris) => selectSource({ kind: 'files', uris, captureOffset: captureCount }),
            (error: Error) => setErrorMessage(error.message)
        );
    }

    return (
        <>
            <div className="panel-segments">
                <button
                    type="button"
                    aria-pressed={source.kind === 'drawing'}
                    onClick={() => selectSource({ kind: 'drawing' })}
                >
                    Drawn class
                </button>
                <button
                    type="button"
                    aria-pressed={source.kind === 'webcam'}
                    onClick={() => selectSource({ kind: 'webcam' })}
                >
                    Webcam
                </button>
                <button
                    type="button"
                    aria-pressed={source.kind === 'files'}
                    onClick={() => fileInputRef.current?.click()}
                >
                    Your photos…
                </button>
                <input
                    ref={fileInputRef}
                    hidden
                    multiple
                    type="file"
                    accept="image/*"
                    onChange={({ target }) => selectFiles(target)}
                />
            </div>
            {errorMessage && <p role="alert">{errorMessage}</p>}
            {source.kind === 'drawing' && (
                <>
                    <ChildPicker selectedNames={childNames} onChange={setChildNames} />
                    <div className="panel-segments panel-settings">
                        {SETTINGS.map((option) => (
                            <button
                                key={option}
                                type="button"
                                aria-pressed={option === setting}
                                onClick={() => setSetting(option)}
                            >
                                {option}
                            </button>
                        ))}
                    </div>
                </>
            )}
            {source.kind === 'webcam' && (
                <p>Allow the webcam when the browser asks. Nothing is uploaded.</p>
            )}
            {source.kind === 'files' && (
                <p>
                    Photo {fileIndex + 1} of {source.uris.length}. The shutter takes it and moves on
                    to the next. Nothing is uploaded.
                </p>
            )}
        </>
    );
}

/** Rejects with a message for the panel when the browser cannot decode `file`. */
async function createImageUri(file: File): Promise<string> {
    const bitmap = await createImageBitmap(file).catch(() => {
        throw new Error(`This browser cannot show ${file.name}. Choose a JPEG or a PNG.`);
    });
    bitmap.close();
    return URL.createObjectURL(file);
}
