export type DateFormats = ReturnType<typeof createDateFormats>;

/**
 * A photo shows the date and time of the place where it was taken. Its clock reading is parsed
 * and formatted as UTC, so that the phone's present zone never shifts it.
 */
export function createDateFormats(locale: string, uses24hourClock: boolean | null) {
    const format = (options: Intl.DateTimeFormatOptions) =>
        new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    const days = format({ weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' });
    const times = format({
        hour: 'numeric',
        minute: '2-digit',
        ...(uses24hourClock !== null && { hourCycle: uses24hourClock ? 'h23' : 'h12' }),
    });
    return {
        /** Takes a `takenAt` or a `YYYY-MM-DD` day. */
        formatDay: (takenAt: string) => days.format(new Date(`${takenAt.slice(0, 10)}T00:00:00Z`)),
        formatTime: (takenAt: string) => times.format(new Date(`${takenAt.slice(0, 19)}Z`)),
    };
}
