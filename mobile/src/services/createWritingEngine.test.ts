import { FakeWritingEngine } from '../../test/FakeWritingEngine';
import { createWritingRequest } from '../../test/fixtures/writingRequests';
import { composePost } from '../domain/writing/composePost';
import { createWritingEngine, WRITING_TIMEOUT_MS } from './createWritingEngine';

const REQUEST = createWritingRequest();

function createFake(behavior, content = { hook: 'From the system model' }) {
  return Object.assign(new FakeWritingEngine(), { behavior, content });
}

describe('createWritingEngine', () => {
  it('uses the local engine without a system model', async () => {
    expect(await createWritingEngine(null).writePost(REQUEST)).toEqual(composePost(REQUEST));
  });

  it("returns the system model's post and clears its timeout", async () => {
    const post = await createWritingEngine(createFake('succeed')).writePost(REQUEST);
    expect(post.hook).toBe('From the system model');
    expect(jest.getTimerCount()).toBe(0);
  });

  it('falls back when the system model fails', async () => {
    expect(await createWritingEngine(createFake('fail')).writePost(REQUEST)).toEqual(
      composePost(REQUEST),
    );
  });

  it.each([{ hook: '' }, { caption: 'a'.repeat(3000) }])(
    'falls back on invalid output (%#)',
    async content => {
      expect(await createWritingEngine(createFake('succeed', content)).writePost(REQUEST)).toEqual(
        composePost(REQUEST),
      );
    },
  );

  it('falls back when the system model hangs', async () => {
    const result = createWritingEngine(createFake('hang')).writePost(REQUEST);
    await jest.advanceTimersByTimeAsync(WRITING_TIMEOUT_MS);
    expect(await result).toEqual(composePost(REQUEST));
  });

  it('rejects on cancel without falling back', async () => {
    const fallbackEngine = createFake('succeed');
    const controller = new AbortController();
    const result = createWritingEngine(createFake('hang'), fallbackEngine).writePost(
      REQUEST,
      controller.signal,
    );
    controller.abort();
    await expect(result).rejects.toThrow('aborted');
    expect(fallbackEngine.requests).toEqual([]);
  });

  it('rejects when both engines fail', async () => {
    await expect(
      createWritingEngine(createFake('fail'), createFake('fail')).writePost(REQUEST),
    ).rejects.toThrow();
  });
});
