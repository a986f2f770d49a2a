/** Three lines of text, the first of which bends into a hook. Stroke it with round caps and joins. */
export const BRAND_MARK = {
  viewBoxSize: 100,
  strokeWidth: 8,
  /** Of the square behind the mark, where the system does not mask it. */
  cornerRadius: 22.5,
  path: 'M24 23H65A11 11 0 0 1 76 34V61A16 16 0 0 1 44 61V54L53 62M24 38.5H58M24 54H30',
} as const;
