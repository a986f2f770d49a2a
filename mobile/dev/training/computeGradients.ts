// The floating-point form of `runNetwork`, with its gradients. TensorFlow's WebAssembly backend has
// no gradient for a convolution's kernel, so the backward pass is written out.
import { CHANNEL_COUNT, TAP_COUNT } from '../../src/domain/writing/models/network';
import { applySoftmax, PREDICTED_MARKS } from '../../src/domain/writing/models/predict';
import {
  addMatrix,
  addRow,
  createMatrix,
  multiplyMatrices,
  multiplyValues,
  transformMatrix,
  transposeMatrix,
  type Matrix,
} from './matrix';

/** Notes of `tokenCount` tokens each. A token matrix has the rows of one note after another. */
export interface Batch {
  tokenCount: number;
  embeddings: Matrix;
  /** 1 where an output is the correct answer. */
  tokenTargets: Matrix;
  /** The weight of each of `tokenTargets` in the loss. */
  tokenWeights: Matrix;
  noteTargets: Matrix;
  noteWeight: number;
}

/** A layer has a column for each output: a row for each tap and input channel, then the biases. */
export interface Layers<Layer = Matrix> {
  hiddenLayers: Layer[];
  tokenLayer: Layer;
  noteLayer: Layer;
}

/** Returns a row for each token: the rows of its neighbours in the note, then a 1 for the bias. */
function unfoldTokens({ height, width, values }: Matrix, tokenCount: number): Matrix {
  const margin = (TAP_COUNT - 1) / 2;
  const result = createMatrix(height, TAP_COUNT * width + 1);
  for (let row = 0; row < height; row += 1) {
    const noteStart = row - (row % tokenCount);
    const start = Math.max(row - margin, noteStart);
    const end = Math.min(row + margin + 1, noteStart + tokenCount);
    const offset = row * result.width + (start - row + margin) * width;
    result.values.set(values.subarray(start * width, end * width), offset);
    result.values[(row + 1) * result.width - 1] = 1;
  }
  return result;
}

/** Returns the layer that carries a gradient from the outputs of `layer` to its inputs. */
function mirrorLayer({ height, width, values }: Matrix): Matrix {
  const inputCount = (height - 1) / TAP_COUNT;
  return transformMatrix(createMatrix(TAP_COUNT * width + 1, inputCount), (_, index) => {
    const row = Math.floor(index / inputCount);
    const tap = TAP_COUNT - 1 - Math.floor(row / width);
    return tap < 0
      ? 0
      : (values[(tap * inputCount + (index % inputCount)) * width + (row % width)] ?? 0);
  });
}

function getLayerGradient(inputs: Matrix, outputGradient: Matrix): Matrix {
  return multiplyMatrices(transposeMatrix(inputs), outputGradient);
}

function convolveTokens(channels: Matrix, layer: Matrix, tokenCount: number) {
  const inputs = unfoldTokens(channels, tokenCount);
  return {
    output: multiplyMatrices(inputs, layer),
    /** Adds to `inputGradient`, and returns the gradient of `layer`. */
    propagateGradient(outputGradient: Matrix, inputGradient: Matrix): Matrix {
      const unfoldedGradient = unfoldTokens(outputGradient, tokenCount);
      addMatrix(inputGradient, multiplyMatrices(unfoldedGradient, mirrorLayer(layer)));
      return getLayerGradient(inputs, outputGradient);
    },
  };
}

/** The first `classCount` outputs of a row exclude each other. The rest are independent. */
function getErrors({ height, width, values }: Matrix, classCount: number, targets: Matrix): Matrix {
  const errors = createMatrix(height, width);
  for (let offset = 0; offset < values.length; offset += width) {
    const logits: number[] = [];
    for (let column = 0; column < width; column += 1) logits.push(values[offset + column] ?? 0);
    const probabilities = applySoftmax(logits.slice(0, classCount));
    logits.forEach((logit, column) => {
      const probability = probabilities[column] ?? 1 / (1 + Math.exp(-logit));
      errors.values[offset + column] = probability - (targets.values[offset + column] ?? 0);
    });
  }
  return errors;
}

/** Returns the gradients of `layer` and of each token's `states`. */
function propagateNotes(states: Matrix, layer: Matrix, batch: Batch) {
  const { tokenCount, noteTargets, noteWeight } = batch;
  const factor = 1 / Math.sqrt(tokenCount);
  const inputs = transformMatrix(createMatrix(noteTargets.height, layer.height), (_, index) =>
    Number(index % layer.height === layer.height - 1),
  );
  for (let row = 0; row < states.height; row += 1) {
    addRow(inputs, Math.floor(row / tokenCount), states, row, factor);
  }
  const errors = getErrors(multiplyMatrices(inputs, layer), layer.width, noteTargets);
  transformMatrix(errors, error => error * noteWeight);

  const inputGradient = multiplyMatrices(errors, transposeMatrix(layer));
  const stateGradient = createMatrix(states.height, states.width);
  for (let row = 0; row < states.height; row += 1) {
    addRow(stateGradient, row, inputGradient, Math.floor(row / tokenCount), factor);
  }
  return { layerGradient: getLayerGradient(inputs, errors), stateGradient };
}

function copyColumns(matrix: Matrix, width: number): Matrix {
  const copy = createMatrix(matrix.height, width);
  addMatrix(copy, matrix);
  return copy;
}

/** Returns the gradients of the batch's cross-entropy. */
export function computeGradients(batch: Batch, layers: Layers): Layers & { embeddings: Matrix } {
  const { tokenCount, embeddings, tokenTargets, tokenWeights } = batch;
  const states = copyColumns(embeddings, embeddings.width);
  const convolveStates = (layer: Matrix) =>
    convolveTokens(copyColumns(states, CHANNEL_COUNT), layer, tokenCount);
  const hiddenSteps = layers.hiddenLayers.map(layer => {
    const step = convolveStates(layer);
    addMatrix(
      states,
      transformMatrix(step.output, value => Math.max(value, 0)),
    );
    return step;
  });
  const tokenStep = convolveStates(layers.tokenLayer);

  const { layerGradient, stateGradient } = propagateNotes(states, layers.noteLayer, batch);
  const tokenErrors = multiplyValues(
    getErrors(tokenStep.output, PREDICTED_MARKS.length, tokenTargets),
    tokenWeights,
  );
  const tokenGradient = tokenStep.propagateGradient(tokenErrors, stateGradient);
  const hiddenGradients = hiddenSteps.reverse().map(({ output, propagateGradient }) => {
    const outputGradient = transformMatrix(
      copyColumns(stateGradient, output.width),
      (value, index) => (output.values[index] === 0 ? 0 : value),
    );
    return propagateGradient(outputGradient, stateGradient);
  });
  return {
    embeddings: stateGradient,
    hiddenLayers: hiddenGradients.reverse(),
    tokenLayer: tokenGradient,
    noteLayer: layerGradient,
  };
}
