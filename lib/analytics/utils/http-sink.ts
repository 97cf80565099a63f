import axios from 'axios';
import type { AnalyticsSink } from './sink';

export function createHttpSink(address: string, timeoutMs = 15_000): AnalyticsSink {
    return {
        async send(events) {
            // React Native sends cookies by default, and one could link two install ids.
            await axios.post(address, { events }, { timeout: timeoutMs, withCredentials: false });
        },
    };
}
