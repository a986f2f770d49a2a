import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Globe from 'lucide-react-native/icons/globe';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const TAG_STATUS_STYLES = {
  banned: { icon: Ban, tone: 'danger' },
  restricted: { icon: TriangleAlert, tone: 'warning' },
  generic: { icon: Globe, tone: 'accent' },
  fine: { icon: CircleCheck, tone: 'success' },
} as const;

export type TagStatus = keyof typeof TAG_STATUS_STYLES;
