import { INTENTS, type Intent } from '../../src/domain/writing/intent';
import {
  CHANNEL_COUNT,
  EMBEDDING_LENGTH,
  EMBEDDING_SCALE,
  WEIGHT_SCALE,
  TAP_COUNT,
} from '../../src/domain/writing/models/network';
import { PREDICTED_FLAGS, PREDICTED_MARKS } from '../../src/domain/writing/models/predict';
import { computeGradients, type Batch, type Layers } from './computeGradients';
import type { TokenLabels } from './createSample';
import { addRow, createMatrix, loadMatrixBackend, multiplyValues, type Matrix } from './matrix';
import { createParameter, updateParameter, type Parameter } from './parameter';
import { createRandom, shuffleItems, type Random } from './random';

export interface EncodedSample {
  intent: Intent;
  /** `rows` are those of the embedding table. */
  tokens: { rows: number[]; labels: TokenLabels }[];
}

export interface TrainingNote {
  tokenCount: number;
  /** Types the note differently at each call. */
  encodeSample: (getRandom: Random) => EncodedSample;
}

export interface Parameters extends Layers<Parameter> {
  embeddings: Parameter;
}

/** Each adds 1,024 BigInt multiplications to a post. */
const HIDDEN_LAYER_COUNT = 3;
const TOKEN_OUTPUT_COUNT = PREDICTED_MARKS.length + PREDICTED_FLAGS.length;
const BATCH_TOKEN_COUNT = 1500;
const MAX_LEARNING_RATE = 0.011;
const WARM_UP_RATIO = 0.08;
const DROPOUT_RATE = 0.1;
/** In the loss, relative to a mark. Heavier ones cost the marks their accuracy. */
const FLAG_WEIGHT = 0.4;
const NOTE_WEIGHT = 1.5;

function createParameters(rowCount: number, getRandom: Random): Parameters {
  const createLayer = (inputCount: number, outputCount: number) =>
    createParameter(
      inputCount + 1,
      outputCount,
      { range: 1 / Math.sqrt(inputCount), scale: WEIGHT_SCALE },
      getRandom,
    );
  const windowLength = TAP_COUNT * CHANNEL_COUNT;
  return {
    embeddings: createParameter(
      rowCount,
      EMBEDDING_LENGTH,
      { range: 0.08, scale: EMBEDDING_SCALE },
      getRandom,
    ),
    hiddenLayers: Array.from({ length: HIDDEN_LAYER_COUNT }, () =>
      createLayer(windowLength, CHANNEL_COUNT),
    ),
    tokenLayer: createLayer(windowLength, TOKEN_OUTPUT_COUNT),
    noteLayer: createLayer(EMBEDDING_LENGTH, INTENTS.length),
  };
}

/** Notes of equal length need no padding. */
function groupIntoBatches(notes: readonly TrainingNote[], getRandom: Random): TrainingNote[][] {
  const batches: TrainingNote[][] = [];
  const openBatches = new Map<number, TrainingNote[]>();
  for (const note of shuffleItems(notes, getRandom)) {
    const batch = openBatches.get(note.tokenCount);
    if (batch && batch.length * note.tokenCount < BATCH_TOKEN_COUNT) {
      batch.push(note);
    } else {
      const newBatch = [note];
      openBatches.set(note.tokenCount, newBatch);
      batches.push(newBatch);
    }
  }
  return shuffleItems(batches, getRandom);
}

function createBatch(samples: EncodedSample[], embeddings: Matrix): Batch {
  const tokenCount = embeddings.height / samples.length;
  const tokenTargets = createMatrix(embeddings.height, TOKEN_OUTPUT_COUNT);
  const tokenWeights = createMatrix(embeddings.height, TOKEN_OUTPUT_COUNT);
  const noteTargets = createMatrix(samples.length, INTENTS.length);
  let outputIndex = 0;
  const addTarget = (isCorrect: boolean, weight: number) => {
    tokenTargets.values[outputIndex] = Number(isCorrect);
    tokenWeights.values[outputIndex++] = weight;
  };
  samples.forEach(({ intent, tokens }, row) => {
    noteTargets.values[row * noteTargets.width + INTENTS.indexOf(intent)] = 1;
    tokens.forEach(({ labels }, index) => {
      const markWeight = index < tokenCount - 1 ? 1 : 0;
      for (const mark of PREDICTED_MARKS) addTarget(labels.mark === mark, markWeight);
      for (const flag of PREDICTED_FLAGS) {
        addTarget(labels[flag] === true, labels[flag] === null ? 0 : FLAG_WEIGHT);
      }
    });
  });
  return {
    tokenCount,
    embeddings,
    tokenTargets,
    tokenWeights,
    noteTargets,
    noteWeight: NOTE_WEIGHT,
  };
}

function createDropoutMask({ height, width }: Matrix, getRandom: Random): Matrix {
  const mask = createMatrix(height, width);
  for (let index = 0; index < mask.values.length; index += 1) {
    if (getRandom() >= DROPOUT_RATE) mask.values[index] = 1 / (1 - DROPOUT_RATE);
  }
  return mask;
}

/** Returns the gradient of each parameter on `samples`, in the order of `listMatrices`. */
function listGradients(samples: EncodedSample[], parameters: Parameters, getRandom: Random) {
  const { embeddings: table } = parameters;
  const tokens = samples.flatMap(sample => sample.tokens);
  const embeddings = createMatrix(tokens.length, table.width);
  tokens.forEach(({ rows }, index) => rows.forEach(row => addRow(embeddings, index, table, row)));
  const dropout = createDropoutMask(embeddings, getRandom);
  const batch = createBatch(samples, multiplyValues(embeddings, dropout));

  const gradients = computeGradients(batch, parameters);
  const tokenGradient = multiplyValues(gradients.embeddings, dropout);
  const tableGradient = createMatrix(table.height, table.width);
  tokens.forEach(({ rows }, index) =>
    rows.forEach(row => addRow(tableGradient, row, tokenGradient, index)),
  );
  return listMatrices({ ...gradients, embeddings: tableGradient });
}

function listMatrices<Item>(items: Layers<Item> & { embeddings: Item }): Item[] {
  return [items.embeddings, ...items.hiddenLayers, items.tokenLayer, items.noteLayer];
}

/** Rises, then falls to 0 as `progress` reaches 1. */
function getLearningRate(progress: number): number {
  return MAX_LEARNING_RATE * Math.min(progress / WARM_UP_RATIO, 1 - progress);
}

/** `rowCount` is the height of the embedding table. */
export async function trainNetwork(
  notes: readonly TrainingNote[],
  rowCount: number,
  epochCount: number,
): Promise<Parameters> {
  await loadMatrixBackend();
  const getRandom = createRandom('training');
  const parameters = createParameters(rowCount, getRandom);
  let stepNumber = 0;
  for (let epoch = 0; epoch < epochCount; epoch += 1) {
    groupIntoBatches(notes, getRandom).forEach((batch, batchIndex, batches) => {
      const samples = batch.map(note => note.encodeSample(getRandom));
      const gradients = listGradients(samples, parameters, getRandom);
      const learningRate = getLearningRate((epoch + batchIndex / batches.length) / epochCount);
      stepNumber += 1;
      listMatrices(parameters).forEach((parameter, index) => {
        const gradient = gradients[index];
        if (gradient) updateParameter(parameter, gradient, learningRate, stepNumber);
      });
    });
  }
  return parameters;
}
