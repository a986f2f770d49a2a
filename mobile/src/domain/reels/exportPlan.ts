import type { CropRect, Size } from './crop';
import type { TimeRange } from './reelProject';

export interface ExportPlan {
  segments: TimeRange[];
  hasAudio: boolean;
  frameSize: Size;
  crop: CropRect;
  outputSize: Size;
}
