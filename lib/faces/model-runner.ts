/** BlazeFace, MTCNN's output network and MobileFaceNet. */
export type ModelName = 'detector' | 'confirmer' | 'embedder';

export interface Model {
    /** Element count of the model's single input tensor. */
    readonly inputLength: number;
    /** One run at a time. The next run may overwrite the outputs. */
    run(input: Float32Array<ArrayBuffer>): Promise<Float32Array[]>;
}

export interface ModelRunner {
    load(name: ModelName): Promise<Model>;
}

/**
 * Runs a model and names copies of its outputs by their lengths, which differ within each of our
 * models, so that nothing depends on the order in which a runtime lists them.
 */
export async function runModel<Name extends string>(
    model: Model,
    input: Float32Array<ArrayBuffer>,
    outputLengths: Record<Name, number>
): Promise<Record<Name, Float32Array>> {
    // Given a buffer of another size, the phone's runtime silently runs on the previous input.
    const length = input.buffer.byteLength / Float32Array.BYTES_PER_ELEMENT;
    if (length !== model.inputLength) {
        throw new Error(`Model input has length ${length}, expected ${model.inputLength}`);
    }
    const outputs = await model.run(input);
    const named = Object.entries(outputLengths).map(([name, expectedLength]) => {
        const output = outputs.find((candidate) => candidate.length === expectedLength);
        if (!output) throw new Error(`Model has no output "${name}" of length ${expectedLength}`);
        return [name, output.slice()];
    });
    return Object.fromEntries(named);
}

export function countElements(shape: Iterable<number>): number {
    return [...shape].reduce((product, size) => product * size, 1);
}
