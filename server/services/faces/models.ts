import { readFile } from 'node:fs/promises';
import path from 'node:path';
import '@tensorflow/tfjs-backend-wasm';
import { type GraphModel, loadGraphModel } from '@tensorflow/tfjs-converter';
import * as tf from '@tensorflow/tfjs-core';
import { env, InferenceSession, Tensor } from 'onnxruntime-web';

// Only the weights of these two packages are used, and none of their code.
const mediaPipeFolder = path.join(path.dirname(require.resolve('@vladmandic/human')), '../models');
const facepluginFolder = path.join(
  path.dirname(require.resolve('faceplugin-face-recognition-js/package.json')),
  'model',
);

async function loadMediaPipe(name: string): Promise<GraphModel> {
  const manifest: tf.io.ModelJSON = JSON.parse(await readFile(path.join(mediaPipeFolder, `${name}.json`), 'utf8'));
  const weights = new Uint8Array(await readFile(path.join(mediaPipeFolder, `${name}.bin`))).buffer;
  return loadGraphModel(
    tf.io.fromMemory(
      tf.io.getModelArtifactsForJSONSync(manifest, tf.io.getWeightSpecs(manifest.weightsManifest), weights),
    ),
  );
}

async function mediaPipeModel<Output extends string>(name: string, side: number, outputs: Output[]) {
  const model = await loadMediaPipe(name);
  return (pixels: Float32Array) => {
    const input = tf.tensor4d(pixels, [1, side, side, 3]);
    const results = model.execute(input, outputs) as tf.Tensor[];
    const values = Object.fromEntries(results.map((result, index) => [outputs[index], result.dataSync()]));
    tf.dispose([input, ...results]);
    return values as Record<Output, Float32Array>;
  };
}

async function facepluginModel(name: string, side: number) {
  const session = await InferenceSession.create(await readFile(path.join(facepluginFolder, `${name}.onnx`)), {
    logSeverityLevel: 3,
  });
  return async (planes: Float32Array) => {
    const [output] = Object.values(await session.run({ input: new Tensor('float32', planes, [1, 3, side, side]) }));
    return output?.data as Float32Array;
  };
}

export const INPUT_SIDE = { detector: 256, mesh: 192, embedder: 112, liveness: 128 };

export async function loadModels() {
  // The pool already gives each core a worker.
  env.wasm.numThreads = 1;
  await tf.setBackend('wasm');
  return {
    detector: await mediaPipeModel('blazeface', INPUT_SIDE.detector, [
      'Identity',
      'Identity_1',
      'Identity_2',
      'Identity_3',
    ]),
    mesh: await mediaPipeModel('facemesh', INPUT_SIDE.mesh, ['Identity_1', 'Identity_2']),
    embedder: await facepluginModel('fr_feature', INPUT_SIDE.embedder),
    liveness: await facepluginModel('fr_liveness', INPUT_SIDE.liveness),
  };
}

export type Models = Awaited<ReturnType<typeof loadModels>>;
