import { runDevServer } from './runDevServer.ts';
import { createSampleUpstream } from './sampleUpstream.ts';

await runDevServer('sample', createSampleUpstream);
