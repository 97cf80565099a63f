import type { SeedPhoto } from '@/dev/seed-library';

/** Tagged photos of one child alone, from yesterday. Three are enough for suggestions. */
export function referencePhotos(name: string, count = 3): SeedPhoto[] {
    return Array.from({ length: count }, () => ({ faces: [name], tags: [name], daysAgo: 1 }));
}
