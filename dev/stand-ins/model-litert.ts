import { getGlobalLiteRtPromise, loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';
import { countElements, type ModelName, type ModelRunner } from '@/lib/faces/model-runner';

/** Runs the models on one WebAssembly thread, in a browser or in Node. */
export function createLiteRtRunner(
    wasmDirectory: string,
    getModelSource: (name: ModelName) => string | Uint8Array
): ModelRunner {
    return {
        async load(name) {
            await (getGlobalLiteRtPromise() ?? loadLiteRt(wasmDirectory));
            const model = await loadAndCompile(getModelSource(name), { accelerator: 'wasm' });
            const shape = model.getInputDetails().flatMap((input) => [...input.shape]);
            return {
                inputLength: countElements(shape),
                async run(values) {
                    const input = new Tensor(values, shape);
                    const outputs = await model.run([input]).finally(() => input.delete());
                    const results = outputs.map(
                        (output) => new Float32Array(output.toTypedArray())
                    );
                    for (const output of outputs) output.delete();
                    return results;
                },
            };
        },
    };
}
