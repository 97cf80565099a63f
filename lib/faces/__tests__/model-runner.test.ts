import { runModel } from '../model-runner';

const model = { inputLength: 4, run: async () => [Float32Array.of(1, 2), Float32Array.of(3)] };

test('identifies outputs by length, whatever their order', async () => {
    expect(await runModel(model, new Float32Array(4), { score: 1, point: 2 })).toEqual({
        score: Float32Array.of(3),
        point: Float32Array.of(1, 2),
    });
});

test('rejects an input that is a view of a larger buffer', async () => {
    await expect(runModel(model, new Float32Array(8).subarray(4), {})).rejects.toThrow(
        'length 8, expected 4'
    );
});

test('rejects a model that lacks an expected output', async () => {
    await expect(runModel(model, new Float32Array(4), { points: 10 })).rejects.toThrow(
        'no output "points"'
    );
});
