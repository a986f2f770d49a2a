import type { WritingRequest } from '../src/domain/writing/writingRequest';

export function createWritingRequest(overrides: Partial<WritingRequest> = {}): WritingRequest {
  return {
    idea: '20% off all sourdough this saturday, from 7.30am',
    language: 'en',
    niche: 'bakery',
    postType: 'engage',
    network: 'instagram',
    format: 'feed',
    voiceSamples: [],
    seed: 1,
    ...overrides,
  };
}
