import { closeClassrooms, openClassroom } from '@/test/fakes/classroom';
import { countChildrenLosingSuggestions } from '../utils/deletion-impact';

afterEach(closeClassrooms);

test.each([
    { referenceCount: 3, deletedCount: 1, expected: 1 },
    { referenceCount: 4, deletedCount: 1, expected: 0 },
    { referenceCount: 4, deletedCount: 4, expected: 1 },
    { referenceCount: 2, deletedCount: 1, expected: 0 },
])(
    'deleting $deletedCount of $referenceCount reference photos affects $expected children',
    async ({ referenceCount, deletedCount, expected }) => {
        const classroom = await openClassroom();
        const miaId = await classroom.teach('Mia', { look: [1, 0] }, referenceCount);
        await classroom.teach('Leo', { look: [0, 1] });
        await classroom.finishBackgroundWork();
        const photoIds = classroom.entries(`child:${miaId}`).map(({ photo }) => photo.id);

        const childCount = countChildrenLosingSuggestions(
            classroom.catalog,
            photoIds.slice(0, deletedCount)
        );

        expect(childCount).toBe(expected);
    }
);
