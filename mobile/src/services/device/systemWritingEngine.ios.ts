import { AppleFoundationModels } from '@react-native-ai/apple';
import { buildModelPrompt, parseModelPost } from '../../domain/writing/modelPost';
import type { WritingEngine } from '../WritingEngine';

const OUTPUT_SCHEMA = {
  title: 'Post',
  type: 'object',
  properties: {
    hook: { type: 'string' },
    caption: { type: 'string' },
    cta: { type: 'string' },
    alternativeHooks: { type: 'array', items: { type: 'string' } },
  },
  required: ['hook', 'caption', 'cta', 'alternativeHooks'],
};

// Without `topP` the library samples greedily, and a regeneration repeats the same post.
const GENERATION_OPTIONS = { schema: OUTPUT_SCHEMA, temperature: 0.8, topP: 0.9 };

/** Apple Foundation Models, which run on the device. A generation cannot be interrupted. */
export function createSystemWritingEngine(): WritingEngine | null {
  return {
    async writePost(request) {
      // Availability changes while the app runs, for example when the model finishes downloading.
      if (!AppleFoundationModels.isAvailable()) throw new Error('The system model is unavailable');
      const { instructions, input } = buildModelPrompt(request);
      const parts = await AppleFoundationModels.generateText(
        [
          { role: 'system', content: instructions },
          { role: 'user', content: input },
        ],
        GENERATION_OPTIONS,
      );
      return parseModelPost(parts.find(part => part.type === 'text')?.text ?? '', request);
    },
  };
}
