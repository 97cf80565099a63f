import { useSwitches } from '@/dev/switches';
import type { FaceEngine } from '@/lib/faces/face-engine';

/** The real engine, except that its models do not load while the `modelsFail` switch is on. */
export function withFailingModels(engine: FaceEngine): FaceEngine {
    return {
        ...engine,
        async prepare() {
            if (useSwitches.getState().modelsFail) throw new Error('The face models did not load');
            await engine.prepare();
        },
    };
}
