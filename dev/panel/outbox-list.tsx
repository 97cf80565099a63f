import { useStore } from 'zustand';
import type { Handle } from '@/dev/handle';
import type { ReceivedFile } from '@/dev/outbox';

export function OutboxList({ phone }: { phone: Handle }) {
    const { phoneLibrary, shares, analytics } = useStore(phone.outbox);
    return (
        <div>
            <Destination title="Phone library" lines={phoneLibrary.map(describeFile)} />
            <Destination title="Share sheet" lines={shares.flat().map(describeFile)} />
            <Destination
                title="Analytics"
                lines={analytics.map(({ name, props }) => `${name} ${JSON.stringify(props)}`)}
            />
        </div>
    );
}

function Destination({ title, lines }: { title: string; lines: string[] }) {
    return (
        <details aria-label={title}>
            <summary>
                {title} <span>{lines.length}</span>
            </summary>
            <pre>{lines.join('\n') || 'Nothing since this page loaded.'}</pre>
        </details>
    );
}

function describeFile({ name, byteSize }: ReceivedFile): string {
    return `${name}, ${Math.round(byteSize / 1000)} kB`;
}
