import {
  CHANNEL_COUNT,
  EMBEDDING_LENGTH,
  EMBEDDING_SCALE,
  runNetwork,
  TAP_COUNT,
  WEIGHT_SCALE,
} from '../../src/domain/writing/models/network';
import { applySoftmax, PREDICTED_MARKS } from '../../src/domain/writing/models/predict';
import { computeGradients } from './computeGradients';
import { createMatrix, loadMatrixBackend, transformMatrix } from './matrix';
import { quantizeLayer } from './quantize';
import { createRandom } from './random';

const TOKEN_COUNT = 6;
const MARK_COUNT = PREDICTED_MARKS.length;
const WINDOW_HEIGHT = TAP_COUNT * CHANNEL_COUNT + 1;

const getRandom = createRandom('test');
const createRandomMatrix = (height, width, scale) =>
  transformMatrix(createMatrix(height, width), () => Math.round(getRandom() * 6 - 3) / scale);
const createFirstColumnTargets = (height, width) =>
  transformMatrix(createMatrix(height, width), (_, index) => Number(index % width === 0));

const layers = {
  hiddenLayers: [0, 1].map(() => createRandomMatrix(WINDOW_HEIGHT, CHANNEL_COUNT, WEIGHT_SCALE)),
  tokenLayer: createRandomMatrix(WINDOW_HEIGHT, MARK_COUNT, WEIGHT_SCALE),
  noteLayer: createRandomMatrix(EMBEDDING_LENGTH + 1, 3, WEIGHT_SCALE),
};
const batch = {
  tokenCount: TOKEN_COUNT,
  embeddings: createRandomMatrix(TOKEN_COUNT, EMBEDDING_LENGTH, 2),
  tokenTargets: createFirstColumnTargets(TOKEN_COUNT, MARK_COUNT),
  tokenWeights: transformMatrix(createMatrix(TOKEN_COUNT, MARK_COUNT), () => 1),
  noteTargets: createFirstColumnTargets(1, 3),
  noteWeight: 1,
};

/** The loss of the app's integer network, whose correct answer is always the first output. */
function getLoss() {
  const { tokenLogits, noteLogits } = runNetwork(
    {
      hiddenLayers: layers.hiddenLayers.map(layer => quantizeLayer(layer, TAP_COUNT)),
      tokenLayer: quantizeLayer(layers.tokenLayer, TAP_COUNT),
      noteLayer: quantizeLayer(layers.noteLayer, 1),
    },
    Array.from({ length: TOKEN_COUNT }, (_, row) =>
      Array.from(
        batch.embeddings.values.subarray(row * EMBEDDING_LENGTH, (row + 1) * EMBEDDING_LENGTH),
        value => value * EMBEDDING_SCALE,
      ),
    ),
  );
  const logitLists = tokenLogits[0].map((_, index) => tokenLogits.map(logits => logits[index]));
  return [...logitLists, noteLogits].reduce(
    (sum, logits) => sum - Math.log(applySoftmax(logits)[0]),
    0,
  );
}

beforeAll(loadMatrixBackend);

describe('computeGradients', () => {
  it.each([
    ['the embeddings', items => items.embeddings, EMBEDDING_SCALE],
    ['the first layer', items => items.hiddenLayers[0], WEIGHT_SCALE],
    ['the second layer', items => items.hiddenLayers[1], WEIGHT_SCALE],
    ['the token layer', items => items.tokenLayer, WEIGHT_SCALE],
    ['the note layer', items => items.noteLayer, WEIGHT_SCALE],
  ])("predicts how a step in %s changes the loss of the app's network", (_, getMatrix, scale) => {
    const { values } = getMatrix({ ...layers, embeddings: batch.embeddings });
    const steepestValues = Array.from(getMatrix(computeGradients(batch, layers)).values)
      .map((gradient, index) => ({ gradient, index }))
      .sort((a, b) => Math.abs(b.gradient) - Math.abs(a.gradient))
      .slice(0, 8);
    const takeStep = size => {
      for (const { gradient, index } of steepestValues)
        values[index] += (size * Math.sign(gradient)) / scale;
      return getLoss();
    };

    const lossChange = takeStep(1) - takeStep(-2);
    takeStep(1);

    const expectedChange = steepestValues.reduce(
      (sum, { gradient }) => sum + (2 * Math.abs(gradient)) / scale,
      0,
    );
    expect(Math.abs(lossChange / expectedChange - 1)).toBeLessThan(0.15);
  });
});
