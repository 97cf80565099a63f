/** Every event, with its props. Counts and fixed words only, so none can carry a name or a path. */
export type UsageEvent =
    | { name: 'app_opened' }
    | { name: 'photo_captured'; facing: 'back' | 'front' }
    | { name: 'photos_tagged'; count: number }
    | { name: 'suggestion_accepted'; count: number }
    | { name: 'suggestion_rejected'; count: number }
    | { name: 'photos_shared'; count: number }
    | { name: 'photos_exported'; count: number }
    | { name: 'photos_deleted'; count: number };

/** Picks each prop by name, so that whatever else a caller's object holds stays behind. */
export function propsOf(event: UsageEvent): Record<string, string> {
    switch (event.name) {
        case 'app_opened':
            return {};
        case 'photo_captured':
            return { facing: event.facing };
        default:
            return { count: String(event.count) };
    }
}
