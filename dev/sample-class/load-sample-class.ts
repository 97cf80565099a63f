import type { Services } from '@/app/services';
import { seedLibrary } from '@/dev/seed-library';
import type { SeedAnalyzer } from '@/dev/synthetic-analyzer';
import { updateSettings } from '@/stores/settings';
import { SAMPLE_PHOTOS } from './sample-photos';

export interface LoadProgress {
    analyzedCount: number;
    photoCount: number;
}

/** Seeds a closed, empty app with `SAMPLE_PHOTOS`, analysed by the real models. */
export async function loadSampleClass(
    services: Services,
    onProgress: (progress: LoadProgress) => void
): Promise<void> {
    const photoCount = SAMPLE_PHOTOS.length;
    let analyzedCount = 0;
    const analyzer: SeedAnalyzer = {
        imageScale: 1,
        async findFaces({ uri }) {
            const { faces } = await services.faceEngine.analyze(uri);
            analyzedCount += 1;
            onProgress({ analyzedCount, photoCount });
            return faces;
        },
    };
    onProgress({ analyzedCount, photoCount });
    await seedLibrary(services, { photos: SAMPLE_PHOTOS }, analyzer);
    await updateSettings({ onboardingSeen: true });
}
