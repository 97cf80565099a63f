import { z } from 'zod';

export const analyticsEventSchema = z.object({
    name: z.string(),
    /** In UTC, so that it does not tell her time zone. */
    at: z.iso.datetime(),
    props: z.record(z.string(), z.string()),
    anonymousInstallId: z.string(),
});

export type AnalyticsEvent = z.infer<typeof analyticsEventSchema>;

export interface AnalyticsSink {
    /** Resolves once the whole batch is accepted, and rejects otherwise. */
    send(events: readonly AnalyticsEvent[]): Promise<void>;
}
