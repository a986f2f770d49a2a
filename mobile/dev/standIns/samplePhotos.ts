// Drawn stand-ins for the photo library, as SVG documents.

function drawScene(topColor: string, bottomColor: string, shapes: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="800" viewBox="0 0 100 100">
    <linearGradient id="ground" x2="0.4" y2="1"><stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/></linearGradient>
    <radialGradient id="crust" cx=".38" cy=".32" r=".8"><stop stop-color="#F0BC72"/><stop offset=".6" stop-color="#B96A28"/><stop offset="1" stop-color="#6B3512"/></radialGradient>
    <filter id="blur"><feGaussianBlur stdDeviation="2"/></filter>
    <rect width="100" height="100" fill="url(#ground)"/>
    <circle cx="53" cy="55" r="33" opacity=".35" filter="url(#blur)"/>${shapes}</svg>`;
}

function repeatAroundCenter(count: number, shape: string): string {
  return Array.from(
    { length: count },
    (_, index) => `<g transform="rotate(${(360 * index) / count} 50 50)">${shape}</g>`,
  ).join('');
}

const LOAF = `<circle cx="50" cy="50" r="33" fill="url(#crust)"/>
  <g fill="#FBE9C9" transform="rotate(28 50 50)"><path d="M44 21Q31 50 44 79Q40 50 44 21"/>
  ${[30, 40, 50, 60].map(y => `<path d="M58 ${y + 9}q-7-2-8-9q6 2 8 9q7-2 8-9q-6 2-8 9"/>`).join('')}</g>`;

const COFFEE = `<circle cx="50" cy="50" r="34" fill="#F4F1EA"/><rect x="68" y="46" width="19" height="8" rx="4" fill="#DAD5C9"/>
  <circle cx="50" cy="50" r="24" fill="#FFF" stroke="#DAD5C9"/><circle cx="50" cy="50" r="20" fill="url(#crust)"/>
  <path d="M50 62C32 50 41 36 50 45C59 36 68 50 50 62" fill="#FFF4E0"/>`;

const TART = `${repeatAroundCenter(20, '<circle cx="50" cy="21" r="5" fill="#D99A4E"/>')}<circle cx="50" cy="50" r="27" fill="#FFF1D6"/>
  ${repeatAroundCenter(11, '<circle cx="50" cy="30" r="5.2" fill="#C81E4B"/><circle cx="48.500" cy="28.500" r="1.300" fill="#F7859F"/>')}
  ${repeatAroundCenter(5, '<circle cx="50" cy="41" r="5" fill="#A3153F"/>')}<path d="M50 51q1-10 10-10q-1 10-10 10" fill="#4C9A52"/>`;

const PLANT = `<circle cx="50" cy="50" r="30" fill="#C9744A"/><circle cx="50" cy="50" r="26" fill="#3B2A20"/>
  ${repeatAroundCenter(9, '<path d="M50 50Q36 28 50 12Q64 28 50 50" fill="#2F7D4F"/>')}
  ${repeatAroundCenter(6, '<path d="M50 50Q41 36 52 25Q60 38 50 50" fill="#7CC68D"/>')}`;

export const SAMPLE_PHOTOS = {
  bread: drawScene('#6E5238', '#2B1D12', LOAF),
  coffee: drawScene('#3F6F73', '#173033', COFFEE),
  tart: drawScene('#F3B8C3', '#B95F7A', TART),
  plant: drawScene('#EADFC8', '#B39F7C', PLANT),
  breadOnSlate: drawScene('#56606E', '#1E232B', LOAF),
  coffeeOnYellow: drawScene('#F4CD62', '#C58A24', COFFEE),
  tartOnBlue: drawScene('#6D86C9', '#2A3769', TART),
};
