/** BlazeFace, MTCNN's output network and MobileFaceNet. */
export type ModelName = 'detector' | 'confirmer' | 'embedder';

export interface Model {
    /** How many numbers its one input holds. */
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
        throw new Error(`The model takes ${model.inputLength} numbers, not ${length}`);
    }
    const outputs = await model.run(input);
    const named = Object.entries(outputLengths).map(([name, wanted]) => {
        const output = outputs.find((candidate) => candidate.length === wanted);
        if (!output) throw new Error(`The model gave no ${name} of ${wanted} numbers`);
        return [name, output.slice()];
    });
    return Object.fromEntries(named);
}

export function lengthOfShape(shape: Iterable<number>): number {
    return [...shape].reduce((product, size) => product * size, 1);
}
