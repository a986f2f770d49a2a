export const NETWORK_IDS = [
  'instagram',
  'tiktok',
  'youtube',
  'x',
  'linkedin',
  'threads',
  'facebook',
  'pinterest',
  'snapchat',
] as const;

export type NetworkId = (typeof NETWORK_IDS)[number];

export const NETWORK_NAMES: Record<NetworkId, string> = {
  instagram: 'Instagram',
  tiktok: 'TikTok',
  youtube: 'YouTube',
  x: 'X',
  linkedin: 'LinkedIn',
  threads: 'Threads',
  facebook: 'Facebook',
  pinterest: 'Pinterest',
  snapchat: 'Snapchat',
};

export const POST_FORMATS = ['feed', 'reel', 'story'] as const;

export type PostFormat = (typeof POST_FORMATS)[number];
