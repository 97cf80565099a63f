import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createBackgroundJob } from '@/utils/background-job';
import { propsOf, type UsageEvent } from './events';
import { type AnalyticsSink, analyticsEventSchema } from './sink';

const MAX_QUEUED_EVENTS = 500;
const MAX_BATCH_EVENTS = 100;
/** A run of shots travels as one batch, once she has paused for this long. */
const SEND_DELAY_MS = 5000;
const STORAGE_KEY = 'analytics';

const queueSchema = z.object({
    installId: z.string().optional(),
    events: z.array(analyticsEventSchema),
});

type Queue = z.infer<typeof queueSchema>;

interface Dependencies {
    storage: Pick<AsyncStorageStatic, 'getItem' | 'setItem'>;
    /** Without one, events stay queued. */
    sink?: AnalyticsSink;
    isEnabled(): boolean;
    newId(): string;
}

export interface EventQueue {
    /** Returns at once and never throws: analytics must not get in her way. */
    track(event: UsageEvent): void;
    /** The queue starts offline. */
    setOnline(isOnline: boolean): void;
    /** Forgets the events and the install id. */
    clear(): void;
}

export function createEventQueue({ storage, sink, isEnabled, newId }: Dependencies): EventQueue {
    const loading = readQueue(storage);
    let isOnline = false;
    /** False from a failed send until the phone reconnects. */
    let maySend = false;

    const saving = createBackgroundJob(async () => {
        await storage.setItem(STORAGE_KEY, JSON.stringify(await loading));
        return 'done';
    });

    async function edit(change: (queue: Queue) => void) {
        change(await loading);
        saving.wake();
    }

    const sending = createBackgroundJob(async () => {
        const batch = (await loading).events.slice(0, MAX_BATCH_EVENTS);
        if (!sink || !isEnabled() || !isOnline || !maySend || batch.length === 0) return 'done';
        // Lowered first, so that reconnecting during a doomed send still earns another try.
        maySend = false;
        await sink.send(batch);
        maySend = true;
        // By identity, since the queue may have overflowed or been cleared meanwhile.
        const sent = new Set(batch);
        await edit((queue) => {
            queue.events = queue.events.filter((event) => !sent.has(event));
        });
        return 'more';
    });

    return {
        track(event) {
            if (!isEnabled()) return;
            const details = {
                name: event.name,
                at: new Date().toISOString(),
                props: propsOf(event),
            };
            edit((queue) => {
                queue.installId ??= newId();
                queue.events.push({ ...details, anonymousInstallId: queue.installId });
                queue.events = queue.events.slice(-MAX_QUEUED_EVENTS);
            });
            sending.postpone(SEND_DELAY_MS);
        },
        setOnline(isOnlineNow) {
            const hasReconnected = isOnlineNow && !isOnline;
            isOnline = isOnlineNow;
            if (!hasReconnected) return;
            maySend = true;
            sending.postpone(0);
        },
        clear() {
            edit((queue) => {
                queue.installId = undefined;
                queue.events = [];
            });
        },
    };
}

async function readQueue(storage: Dependencies['storage']): Promise<Queue> {
    try {
        return queueSchema.parse(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? ''));
    } catch {
        // Missing or damaged. Nothing of hers is in it, so it starts again.
        return { events: [] };
    }
}
