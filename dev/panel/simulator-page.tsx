import './simulator-page.css';
import { type CSSProperties, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { APP_ADDRESS } from '@/dev/addresses';
import { Panel } from './panel';
import { useSimulatedPhone } from './use-simulated-phone';

/** Pixels: the phone's screen, its bezel and a margin. */
const PHONE_OUTER_HEIGHT = 900;

/**
 * The phone beside its panel. The app runs in an iframe, because its sheets, dialogs and toasts
 * take their size from the window.
 */
export function SimulatorPage() {
    const { iframeRef, connectPhone, phone, progress, libraryControls } = useSimulatedPhone();
    const [isPanelExpanded, setIsPanelExpanded] = useState(false);
    const scale = Math.min(1, useWindowDimensions().height / PHONE_OUTER_HEIGHT);

    return (
        <main className="simulator">
            <div className="simulator-viewport">
                <div className="simulator-phone" style={{ '--scale': scale } as CSSProperties}>
                    <iframe ref={iframeRef} title="Phone" src={APP_ADDRESS} onLoad={connectPhone} />
                </div>
                {progress && (
                    <label className="simulator-progress">
                        <strong>Loading the sample class</strong>
                        <progress value={progress.analyzedCount} max={progress.photoCount} />
                        Finding faces: {progress.analyzedCount} of {progress.photoCount} photos
                    </label>
                )}
            </div>
            <button
                type="button"
                className="simulator-toggle"
                aria-expanded={isPanelExpanded}
                onClick={() => setIsPanelExpanded(!isPanelExpanded)}
            >
                {isPanelExpanded ? 'Back to app' : 'Panel'}
            </button>
            <aside className="panel" aria-label="Panel">
                {phone && (
                    <Panel
                        phone={phone}
                        libraryControls={libraryControls}
                        onRestart={() => setIsPanelExpanded(false)}
                    />
                )}
            </aside>
        </main>
    );
}
