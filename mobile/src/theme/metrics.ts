export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { control: 12, card: 18, sheet: 22, capsule: 999 } as const;

export const sizes = { touchTarget: 44, chip: 34, button: 50, tabBar: 58 } as const;

export const TRANSITION_DURATION_MS = 200;

/** About two rows on each side of a list's viewport; FlashList's default is 250. */
export const LIST_DRAW_DISTANCE = 180;
