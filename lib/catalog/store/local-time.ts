const MS_PER_MINUTE = 60_000;

/** What the phone's clock showed, with its UTC offset: `2024-09-12T09:30:15.250+02:00`. */
export function toLocalIsoString(date: Date): string {
    const offsetMinutes = -Math.round(date.getTimezoneOffset());
    const clock = new Date(date.getTime() + offsetMinutes * MS_PER_MINUTE).toISOString();
    const offset = new Date(Math.abs(offsetMinutes) * MS_PER_MINUTE).toISOString().slice(11, 16);
    return clock.replace('Z', `${offsetMinutes < 0 ? '-' : '+'}${offset}`);
}
