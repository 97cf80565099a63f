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
