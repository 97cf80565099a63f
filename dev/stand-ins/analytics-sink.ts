import { createHttpSink } from '@/lib/analytics/utils/http-sink';
import type { AnalyticsSink } from '@/lib/analytics/utils/sink';
import { addToOutbox } from '../outbox';
import { createMemorySink } from './memory-sink';

/** Opening the page with `?analytics=<address>` tries an endpoint with the app's real sink. */
const address = new URLSearchParams(window.location.search).get('analytics');

export const browserAnalyticsSink: AnalyticsSink = address
    ? createHttpSink(address)
    : createMemorySink((events) => addToOutbox('analytics', events));
