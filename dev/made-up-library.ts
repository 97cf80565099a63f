import type { Services } from '@/app/services';
import { writeLibrary } from '@/bench/catalog/write-library';
import { drawPhoto } from './sample-class/draw-photo';
import { saveAsJpeg } from './sample-class/save-as-jpeg';

/** Small, since a library of 10,000 photos stores it 50,000 times. */
const PICTURE_SCALE = 0.08;

/** Gives a closed app a library of any size, in which one drawing stands for every picture. */
export async function writeMadeUpLibrary({ files, faceEngine }: Services, photoCount: number) {
    const uri = await saveAsJpeg(drawPhoto({ children: ['Mia', 'Leo', 'Amara'] }), PICTURE_SCALE);
    const jpeg = await files.readBytes(uri);
    await files.remove(uri);
    await writeLibrary(files, { photoCount, jpeg, engineVersion: faceEngine.version });
}
