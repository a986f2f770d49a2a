import type { PostContent } from '../src/domain/posts/post';
import { composePost } from '../src/domain/writing/composePost';
import type { WritingRequest, WrittenPost } from '../src/domain/writing/writingRequest';
import type { WritingEngine } from '../src/services/WritingEngine';

/** Like the system model, it ignores the abort signal, so a result can arrive after a cancel. */
export class FakeWritingEngine implements WritingEngine {
  behavior: 'succeed' | 'fail' | 'hang' = 'succeed';
  /** Overrides fields of the local engine's post. */
  content: Partial<PostContent> = {};
  readonly requests: WritingRequest[] = [];
  private readonly pendingResolvers: (() => void)[] = [];

  async writePost(request: WritingRequest): Promise<WrittenPost> {
    this.requests.push(request);
    if (this.behavior === 'fail') throw new Error('FakeWritingEngine.behavior is "fail"');
    if (this.behavior === 'hang')
      await new Promise<void>(resolve => this.pendingResolvers.push(resolve));
    return { ...composePost(request), ...this.content };
  }

  resolvePendingRequests(): void {
    for (const resolve of this.pendingResolvers.splice(0)) resolve();
  }
}
