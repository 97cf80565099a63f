import { createFaceEngine } from '@/lib/faces/create-face-engine';

/*
 * The version changes with `PIPELINE_VERSION` and with calibration.json. The matcher ignores faces
 * stored under any other version, the screens still count them as references ("3 of 3"), and
 * nothing analyses their photos again. An update would therefore end suggestions without notice.
 *
 * Before the first release, just update the expected value. After it, first add a migration that
 * recomputes stored embeddings and preserves each face's `childId`, `excludedFromReferences` and
 * rejected suggestions. `saveAnalysis` discards all three, so requeueing the photos is not enough.
 */
test('the engine version is pinned, because changing it requires migrating stored faces', () => {
    expect(createFaceEngine({ models: {}, images: {} }).version).toBe('3-441b205d');
});
