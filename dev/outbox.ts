import { create } from 'zustand';
import type { AnalyticsEvent } from '@/lib/analytics/utils/sink';

export interface ReceivedFile {
    name: string;
    byteSize: number;
    /** Of its content, in hexadecimal. */
    sha256: string;
}

/** What has left the app since the page loaded, oldest first. */
export interface Outbox {
    phoneLibrary: ReceivedFile[];
    /** The files of each share sheet. */
    shares: ReceivedFile[][];
    analytics: AnalyticsEvent[];
}

export const useOutbox = create<Outbox>(() => ({ phoneLibrary: [], shares: [], analytics: [] }));

export function addToOutbox<Place extends keyof Outbox>(
    place: Place,
    arrivals: Readonly<Outbox[Place]>
): void {
    useOutbox.setState((outbox) => ({ [place]: [...outbox[place], ...arrivals] }));
}
