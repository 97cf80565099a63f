import './panel.css';
import { LibraryActions, type LibraryActionsProps } from './library-actions';
import { OutboxList } from './outbox-list';
import { PinchButtons } from './pinch-buttons';
import { ScenePicker } from './scene-picker';
import { SwitchList } from './switch-list';

export function Panel({ phone, libraryControls, onRestart }: LibraryActionsProps) {
    return (
        <>
            <header>
                <h1>Cubbyroll</h1>
                <p>The real app and its face models, on a simulated phone.</p>
                <ol>
                    <li>Take three photos of Mia.</li>
                    <li>In the Library (grid icon), select and tag them.</li>
                    <li>Take a fourth, and accept it under Suggestions.</li>
                </ol>
                <LibraryActions
                    phone={phone}
                    libraryControls={libraryControls}
                    onRestart={onRestart}
                />
            </header>
            <section>
                <h2>What the camera sees</h2>
                <ScenePicker phone={phone} />
            </section>
            <section>
                <h2>Pinch with a mouse</h2>
                <PinchButtons phone={phone} />
            </section>
            <section>
                <h2>State of the phone</h2>
                <SwitchList phone={phone} />
            </section>
            <section>
                <h2>What left the app</h2>
                <OutboxList phone={phone} />
            </section>
        </>
    );
}
