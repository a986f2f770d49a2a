import { toASCII } from 'punycode/';
import topLevelDomains from 'tlds';
import type { TextRange } from './ranges';

const TOP_LEVEL_DOMAINS = new Set(topLevelDomains);
const MAX_LABEL_LENGTH = 63;

// No pattern nests quantifiers: those backtrack exponentially on Hermes.
const SCHEME_OR_DOMAIN_DOT = /https?:\/\/|\.[a-z]{2}/gi;
const INTERNATIONAL_HOST = /[\p{L}\p{M}\p{N}._-]*/uy;
const LATIN_HOST = /[\w.\u00C0-\u00D6\u00D8-\u00F6\u00F8-\u024F-]*/y;
const LATIN_HOST_CHARACTER = /[\w.\u00C0-\u00D6\u00D8-\u00F6\u00F8-\u024F-]/;
const PORT = /:\d+/y;
const PATH_CHARACTER = "[\\p{Script=Latin}\\p{Script=Cyrillic}\\w!?*';:=+,.$/%#[\\]~@|&\\u2013-]";
const PATH_SEGMENT = new RegExp(`${PATH_CHARACTER}+|\\(${PATH_CHARACTER}+\\)`, 'uy');
const TRAILING_PUNCTUATION = "!?*';:,.$%[]~@|\u2013";
const NON_URL_PREFIX = /[@$#/＠＃]/;

function matchAt(stickyPattern: RegExp, text: string, index: number): string {
  stickyPattern.lastIndex = index;
  return stickyPattern.exec(text)?.[0] ?? '';
}

function isValidLabel(label: string): boolean {
  return (
    label !== '' && label.length <= MAX_LABEL_LENGTH && toASCII(label).length <= MAX_LABEL_LENGTH
  );
}

/** Returns the length of the longest domain that `host` starts with, or 0. */
function measureDomain(host: string): number {
  let domainLength = 0;
  let labelStart = 0;
  for (const label of host.split('.')) {
    if (!isValidLabel(label)) break;
    const isTopLevel = TOP_LEVEL_DOMAINS.has(label.toLowerCase()) || label.startsWith('xn--');
    if (labelStart > 0 && isTopLevel) domainLength = labelStart + label.length;
    labelStart += label.length + 1;
  }
  return domainLength;
}

/** Excludes unbalanced parentheses and final punctuation, which belong to the sentence. */
function findPathEnd(text: string, pathStart: number): number {
  if (text[pathStart] !== '/' && text[pathStart] !== '?') return pathStart;
  let end = pathStart;
  PATH_SEGMENT.lastIndex = pathStart;
  while (PATH_SEGMENT.test(text)) end = PATH_SEGMENT.lastIndex;
  while (end > pathStart && TRAILING_PUNCTUATION.includes(text.charAt(end - 1))) end -= 1;
  return end;
}

function findUrlEnd(text: string, hostStart: number, host: string): number | null {
  const domainLength = measureDomain(host);
  const isEmailLocalPart = text[hostStart + host.length] === '@';
  if (domainLength === 0 || isEmailLocalPart) return null;
  const domainEnd = hostStart + domainLength;
  return findPathEnd(text, domainEnd + matchAt(PORT, text, domainEnd).length);
}

function findHostStart(text: string, dotIndex: number, minIndex: number): number {
  let index = dotIndex;
  while (index > minIndex && LATIN_HOST_CHARACTER.test(text.charAt(index - 1))) index -= 1;
  return index;
}

/** Finds the URLs that X would link, with or without a scheme, in linear time. */
export function findUrls(text: string, startIndex = 0): TextRange[] {
  const urls: TextRange[] = [];
  let scanIndex = startIndex;
  while (scanIndex < text.length) {
    SCHEME_OR_DOMAIN_DOT.lastIndex = scanIndex;
    const match = SCHEME_OR_DOMAIN_DOT.exec(text);
    if (!match) break;

    const hasScheme = !match[0].startsWith('.');
    const start = hasScheme ? match.index : findHostStart(text, match.index, scanIndex);
    const hostStart = hasScheme ? start + match[0].length : start;
    const host = matchAt(hasScheme ? INTERNATIONAL_HOST : LATIN_HOST, text, hostStart);
    const canStartUrl = hasScheme || !NON_URL_PREFIX.test(text.charAt(start - 1));
    const end = canStartUrl ? findUrlEnd(text, hostStart, host) : null;
    if (end !== null) urls.push({ start, end });
    scanIndex = end ?? hostStart + host.length;
  }
  return urls;
}
