import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';

/** Runs a model that has one float input, and gives its outputs in order. */
export type Model = (input: Float32Array<ArrayBuffer>) => Promise<Float32Array[]>;

let runtime: Promise<unknown> | undefined;

/** Loads a phone's model on LiteRT.js. `serveRuntime.js` puts its WebAssembly at the default address. */
export async function loadModel(file: string | Uint8Array, wasmFolder = '/litert/'): Promise<Model> {
  if (!runtime) {
    // Emscripten takes its settings from this global. LiteRT throws its errors; stderr gets only start-up notes.
    Object.assign(globalThis, { Module: { printErr: () => {} } });
    runtime = loadLiteRt(wasmFolder);
  }
  await runtime;
  const compiled = await loadAndCompile(file, { accelerator: 'wasm' });
  const shape = Array.from(compiled.getInputDetails()[0]!.shape);

  const model: Model = async (values) => {
    const input = new Tensor(values, shape);
    const tensors = await compiled.run(input);
    const outputs = tensors.map((tensor) => tensor.toTypedArray() as Float32Array);
    [input, ...tensors].forEach((tensor) => tensor.delete());
    return outputs;
  };
  // The first run takes several times as long as the rest.
  await model(new Float32Array(shape.reduce((product, size) => product * size)));
  return model;
}
