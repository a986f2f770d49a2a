import { createLiveUpstream } from '../src/sources/liveUpstream.ts';
import { runDevServer } from './runDevServer.ts';

await runDevServer('live', createLiveUpstream);
