import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { ModelInput } from './sample-box';

export type RunModel = (
  input: ModelInput,
) => Promise<{ data: Float32Array; dims: readonly number[] }>;

const THREAD_COUNT = 2;

/** Loads a model with one image input and one float output. */
export async function loadModel(path: string): Promise<RunModel> {
  const session = await InferenceSession.create(path, {
    intraOpNumThreads: THREAD_COUNT,
    // Input shapes vary, so memory plans cached by shape would only accumulate.
    enableMemPattern: false,
    // Threads must not keep spinning between runs on the cores that the API uses.
    extra: { session: { force_spinning_stop: '1' } },
  });
  const [inputName = ''] = session.inputNames;
  return async ({ values, width, height }) => {
    const outputs = await session.run({ [inputName]: new Tensor(values, [1, 3, height, width]) });
    const [output] = Object.values(outputs);
    if (output?.type !== 'float32') throw new Error(`Model ${path} has no float32 output`);
    return { data: output.data as Float32Array, dims: output.dims };
  };
}
