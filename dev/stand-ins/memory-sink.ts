import type { AnalyticsEvent, AnalyticsSink } from '@/lib/analytics/utils/sink';
import { sleep } from '../sleep';

interface MemorySink extends AnalyticsSink {
    batches: (readonly AnalyticsEvent[])[];
    isFailing: boolean;
    delayMs: number;
}

export function createMemorySink(onBatch?: (events: readonly AnalyticsEvent[]) => void) {
    const sink: MemorySink = {
        batches: [],
        isFailing: false,
        delayMs: 0,
        async send(events) {
            await sleep(sink.delayMs);
            if (sink.isFailing) throw new Error('The endpoint refused the batch');
            sink.batches.push(events);
            onBatch?.(events);
        },
    };
    return sink;
}
