import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import { countElements, type ModelRunner } from '@/lib/faces/model-runner';
import { MODEL_ASSETS } from './model-assets';

export const deviceModelRunner: ModelRunner = {
    async load(name) {
        // The runtime cannot open an Android release build's resources, so it gets a local copy.
        const { localUri } = await Asset.fromModule(MODEL_ASSETS[name]).downloadAsync();
        if (!localUri) throw new Error(`The ${name} model is missing from the app`);
        const model = await loadTensorflowModel({ url: localUri }, []);
        return {
            inputLength: countElements(model.inputs.flatMap(({ shape }) => shape)),
            async run(input) {
                const outputs = await model.run([input.buffer]);
                return outputs.map((output) => new Float32Array(output));
            },
        };
    },
};
