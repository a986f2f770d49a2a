import { predictLabels } from '../../src/domain/writing/models/linearModel';
import { trainLinearModel } from './trainLinearModel';

const samples = Array.from({ length: 200 }, (_, index) => ({
  features: [index % 2 === 0 ? 'sale' : 'closed', `noise ${index % 7}`],
  label: index % 2 === 0 ? 'offer' : 'notice',
}));
const trainModel = () =>
  trainLinearModel(samples, ['offer', 'notice'], {
    weightCount: 4,
    epochCount: 5,
    dropoutRate: 0.1,
    learningRate: 0.3,
  });

describe('trainLinearModel', () => {
  it('learns which feature gives the label', () => {
    expect(predictLabels(trainModel(), ['sale'])('offer')).toBeGreaterThan(0.9);
  });

  it('spends its weights on the telling features', () => {
    expect(trainModel().features).toBe('0closed\n0sale');
  });

  it('gives the same model for the same samples', () => {
    expect(trainModel()).toEqual(trainModel());
  });
});
