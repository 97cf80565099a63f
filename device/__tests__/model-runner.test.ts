import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import { deviceModelRunner } from '../model-runner';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn() }));
jest.mock('../model-assets', () => ({ MODEL_ASSETS: { detector: 1, confirmer: 2, embedder: 3 } }));

const run = jest.fn(async () => [Float32Array.of(0.25, 0.75).buffer]);

beforeEach(() => {
    Asset.fromModule.mockImplementation((asset) => ({
        downloadAsync: async () => ({ localUri: `file:///cache/asset-${asset}.tflite` }),
    }));
    loadTensorflowModel.mockResolvedValue({ inputs: [{ shape: [1, 48, 48, 3] }], run });
});

test('a model is loaded from a local copy of its asset, to run on the CPU', async () => {
    const model = await deviceModelRunner.load('confirmer');
    expect(loadTensorflowModel).toHaveBeenLastCalledWith(
        { url: 'file:///cache/asset-2.tflite' },
        []
    );
    expect(model.inputLength).toBe(48 * 48 * 3);
});

test('a run passes the whole buffer and reads the outputs as floats', async () => {
    const model = await deviceModelRunner.load('confirmer');
    const input = new Float32Array(model.inputLength);
    const [output] = await model.run(input);
    expect(run.mock.lastCall[0][0]).toBe(input.buffer);
    expect([...output]).toEqual([0.25, 0.75]);
});

test('an asset without a local copy is reported by name', async () => {
    Asset.fromModule.mockReturnValueOnce({ downloadAsync: async () => ({ localUri: null }) });
    await expect(deviceModelRunner.load('embedder')).rejects.toThrow('embedder model is missing');
});
