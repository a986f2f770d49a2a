@import '@fontsource-variable/inter/opsz.css';

html,
body {
  height: 100%;
  margin: 0;
  background: #2c2b31;
  color-scheme: dark;
}

#root {
  display: flex;
  max-width: 430px;
  height: 100%;
  margin: auto;
  overflow: hidden;
}

/* Inter stands in for the phones' system fonts. */
#root * {
  font-family: 'Inter Variable', 'Noto Color Emoji', sans-serif;
  scrollbar-width: none;
}

/* As on a phone, an input has no focus ring, and a multiline one grows with its text. */
#root :is(input, textarea) {
  outline: none;
}

#root textarea {
  field-sizing: content;
}

/* As on a phone, a view does not shrink, and a later view paints over an earlier one. */
svg {
  position: relative;
  flex-shrink: 0;
}

/* As on a phone, a switch keeps its thumb colour. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

/* As on a phone, a covered screen keeps its layout, so its lists are not measured as empty. */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
  opacity: 0;
}
