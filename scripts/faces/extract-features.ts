import { type FoundFace, findFaces, loadFaceModels } from '@/lib/faces/find-faces';
import { withBitmap } from '@/lib/faces/images/bitmap';
import type { Size } from '@/utils/geometry';
import { createTimeSlicer } from '@/utils/time-slicer';
import type { PersonFeatures } from './fit-calibration';
import { nodeImageOperations } from './node-image-operations';
import { nodeModelRunner } from './node-model-runner';

/** As a fraction of the photo's size. A face further from the centre is a bystander. */
const MAX_CENTRE_DISTANCE = 0.3;

/** The uncalibrated features of each portrait's subject, omitting those that are not matchable. */
export async function extractFeatures(pathsByPerson: string[][]): Promise<PersonFeatures[]> {
    const models = await loadFaceModels(nodeModelRunner);
    const people: PersonFeatures[] = [];
    for (const paths of pathsByPerson) {
        const person: PersonFeatures = [];
        for (const path of paths) {
            const subject = await withBitmap(nodeImageOperations.open(path), async (photo) =>
                selectSubject(await findFaces(models, photo, createTimeSlicer()), photo)
            );
            if (subject?.matchable) person.push(subject.features);
            else console.warn(`Skipped ${path}: no matchable face near the centre`);
        }
        if (person.length > 0) people.push(person);
    }
    return people;
}

function selectSubject(faces: FoundFace[], photo: Size): FoundFace | undefined {
    const getCentreDistance = ({ box }: FoundFace) =>
        Math.hypot(
            (box.x + box.width / 2) / photo.width - 0.5,
            (box.y + box.height / 2) / photo.height - 0.5
        );
    return faces
        .filter((face) => getCentreDistance(face) <= MAX_CENTRE_DISTANCE)
        .sort((a, b) => getCentreDistance(a) - getCentreDistance(b))[0];
}
