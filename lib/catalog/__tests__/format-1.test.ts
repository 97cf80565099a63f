import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createMemoryFiles } from '@/test/fakes/memory-files';
import { openTestCatalog } from '@/test/fakes/test-catalog';
import { entriesOf, expectNothingDangling } from './inspect';

// Teachers' phones hold this format. If this test fails, change the code and never the sample.
const SAMPLE = path.join(__dirname, '../../../test/samples/format-1');

test('a catalog stored in format 1 opens whole', async () => {
    const files = createMemoryFiles();
    for (const name of readdirSync(SAMPLE, { recursive: true }).filter(path.extname)) {
        const uri = files.documentFolder + name.replaceAll(path.sep, '/');
        files.put(uri, readFileSync(path.join(SAMPLE, name)));
    }
    const app = await openTestCatalog({ files });
    const { catalog } = app;

    const [mia, zoe, sakura] = catalog.children();
    expect(catalog.children().map(({ name }) => name)).toEqual(['Mia', 'Zoë', 'さくら']);
    expect(entriesOf(catalog)).toMatchObject([
        { photo: { cameraFacing: 'front', analysisState: 'pending', width: 32, height: 24 } },
        {
            photo: { takenAt: '2024-09-12T09:30:15.250+02:00', analysisState: 'done' },
            tags: [{ childId: mia.id, source: 'suggestion' }],
            faces: [{ childId: mia.id }, { childId: null }, { childId: null }],
            suggestions: [
                { childId: mia.id, state: 'accepted' },
                { childId: zoe.id, state: 'rejected', rejectedBy: 'teacher' },
                { childId: sakura.id, state: 'pending', score: 0.875 },
            ],
        },
        {
            photo: { exportedAt: '2024-09-12T15:00:00.000Z' },
            tags: [{ childId: mia.id, source: 'manual', otherTagsRemoved: true }],
        },
    ]);
    // Validation cannot detect a renamed optional field; its effect on references does.
    expect(catalog.count(`reference:${mia.id}`)).toBe(1);

    const { photo, faces } = entriesOf(catalog)[1];
    const embeddings = await catalog.readEmbeddings([photo.id]);
    expect(faces.map(({ id }) => embeddings.get(id).indexOf(1))).toEqual([0, 1, 2]);
    await expectNothingDangling(app);
});
