/** The preview decodes and plays this clip, whichever video is picked. */
export const SAMPLE_CLIP_URL = new URL('./sampleClip.webm', import.meta.url).href;
