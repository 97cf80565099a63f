import { ALIGNED_SIDE } from '../steps/align';
import { sharpenFace } from '../steps/sharpen';

const ROW_STRIDE = ALIGNED_SIDE * 3;
const skipYield = () => Promise.resolve();

test('leaves a uniform colour unchanged, including the border', async () => {
    const image = new Float32Array(ALIGNED_SIDE * ROW_STRIDE).map((_, index) => (index % 3) / 4);
    expect(await sharpenFace(image, skipYield)).toEqual(image);
});

test('an impulse affects only its four neighbours in the same channel', async () => {
    const centre = 50 * ROW_STRIDE + 50 * 3;
    const image = new Float32Array(ALIGNED_SIDE * ROW_STRIDE);
    image[centre] = 1;
    const response = [...(await sharpenFace(image, skipYield)).entries()]
        .filter(([, value]) => value !== 0)
        .map(([index, value]) => [index - centre, Number(value.toFixed(3))]);
    expect(response).toEqual([
        [-ROW_STRIDE, -0.2],
        [-3, -0.2],
        [0, 1.8],
        [3, -0.2],
        [ROW_STRIDE, -0.2],
    ]);
});
