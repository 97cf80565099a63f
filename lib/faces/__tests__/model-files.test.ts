import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { MODEL_FILES } from '@/scripts/faces/model-files';

describe.each([
    ['detector', '99bf9494d84f50acc6617d89873f71bf6635a841ea699c17cb3377f9507cfec3'],
    ['confirmer', '946543640bd17e5275f442646422a4816441bb00897439a69bc9ea5fcf1fe601'],
    ['embedder', 'd8ba40c0127fb8ca9917e8fddc79bbbda063657bc92a496d34da0bc8a760443b'],
])('the %s', (name, sha256) => {
    test('is the file that the calibration and the figures were made with', () => {
        expect(createHash('sha256').update(readFileSync(MODEL_FILES[name])).digest('hex')).toBe(
            sha256
        );
    });

    test('is the file that the app bundles', () => {
        const assets = readFileSync(require.resolve('@/device/model-assets'), 'utf8');
        const [, bundled] = assets.match(`${name}: require\\('(.+)'\\)`);
        expect(require.resolve(bundled)).toBe(MODEL_FILES[name]);
    });
});
