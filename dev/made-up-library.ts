import type { Services } from '@/app/services';
import { writeLibrary } from '@/bench/catalog/write-library';
import type { Files } from '@/lib/catalog/files';
import { drawPhoto } from './sample-class/draw-photo';
import { saveAsJpeg } from './sample-class/save-as-jpeg';
import { type FileWrite, writeFileBatch } from './stand-ins/files';

/** Small, since a library of 10,000 photos stores it 50,000 times. */
const PICTURE_SCALE = 0.08;
/** Files per IndexedDB transaction. A transaction costs several times as much as one file. */
const BATCH_SIZE = 2000;

/** Gives a closed app a library of any size, in which one drawing stands for every picture. */
export async function writeMadeUpLibrary({ files, faceEngine }: Services, photoCount: number) {
    const uri = await saveAsJpeg(drawPhoto({ children: ['Mia', 'Leo', 'Amara'] }), PICTURE_SCALE);
    const jpeg = await files.readBytes(uri);
    await files.remove(uri);

    const writes: FileWrite[] = [];
    const bufferedFiles: Files = {
        ...files,
        async write(fileUri, content) {
            writes.push({ uri: fileUri, content });
        },
    };
    await writeLibrary(bufferedFiles, { photoCount, jpeg, engineVersion: faceEngine.version });
    while (writes.length > 0) await writeFileBatch(writes.splice(0, BATCH_SIZE));
}
