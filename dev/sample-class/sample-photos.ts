import type { SeedPhoto } from '@/dev/seed-library';

const nameAllFaces = (photo: SeedPhoto): SeedPhoto => ({ ...photo, named: photo.faces });

/** The index is `daysAgo`. Priya gets two reference faces, and every other child three or more. */
const PHOTOS_BY_DAY: SeedPhoto[][] = [
    [
        { setting: 'painting', faces: ['Amara', 'Mia'] },
        { setting: 'garden', faces: ['Leo'] },
        { setting: 'reading', faces: ['Kenji', 'Sofia', 'Noah'] },
        { setting: 'blocks', faces: ['Mia'] },
        { setting: 'snack', faces: ['Priya'] },
        { setting: 'garden', faces: ['Omar', 'Amara'], landscape: true },
    ],
    [
        nameAllFaces({ setting: 'reading', faces: ['Amara'] }),
        nameAllFaces({ setting: 'snack', faces: ['Noah', 'Leo'] }),
        nameAllFaces({ setting: 'painting', faces: ['Kenji'] }),
        nameAllFaces({
            setting: 'garden',
            faces: ['Mia', 'Omar', 'Sofia', 'Priya', 'Noah'],
            landscape: true,
        }),
        nameAllFaces({ setting: 'blocks', faces: ['Omar'] }),
        { setting: 'reading', faces: ['Sofia', 'Leo'], named: ['Sofia'] },
    ],
    [
        nameAllFaces({ setting: 'blocks', faces: ['Leo', 'Kenji', 'Amara', 'Omar'] }),
        nameAllFaces({ setting: 'garden', faces: ['Priya', 'Mia', 'Kenji'], exported: true }),
        nameAllFaces({
            setting: 'snack',
            faces: ['Amara', 'Noah', 'Mia', 'Leo', 'Sofia'],
            exported: true,
        }),
    ],
];

export const SAMPLE_PHOTOS: SeedPhoto[] = PHOTOS_BY_DAY.flatMap((photos, daysAgo) =>
    photos.map((photo) => ({ ...photo, daysAgo }))
);
