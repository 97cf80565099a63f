const DAY_MS = 86_400_000;

/** Takes and gives `YYYY-MM-DD`. Counted in UTC, where every day is equally long. */
export function dayBefore(day: string): string {
    return new Date(Date.parse(day) - DAY_MS).toISOString().slice(0, 10);
}
