import { listNativeFiles, runCommand } from './project';

/** tree-sitter reports unexpected text as an ERROR node, and a missing token as an empty node. */
const SWIFT_SYNTAX_RULE = {
  id: 'swift-syntax',
  language: 'swift',
  severity: 'error',
  message: 'Unexpected or missing token',
  rule: { any: [{ kind: 'ERROR' }, { kind: 'source_file', has: { regex: '^$', stopBy: 'end' } }] },
};

const PLIST_PARSER = `
import plistlib, sys
for path in sys.argv[1:]:
    try:
        plistlib.load(open(path, 'rb'))
    except Exception as error:
        sys.exit(f'{path}: {error}')
`;

function checkFiles(pattern: RegExp, command: string, args: string[]): string {
  const paths = listNativeFiles(pattern);
  runCommand(command, [...args, ...paths]);
  return `${paths.length} files`;
}

export function checkSwift(): string {
  const rule = JSON.stringify(SWIFT_SYNTAX_RULE);
  return checkFiles(/\.swift$/, 'npx', [
    'ast-grep',
    'scan',
    '--report-style=short',
    '--inline-rules',
    rule,
  ]);
}

/** `KTLINT` may include arguments, as in `micromamba run -n tools ktlint`. */
export function checkKotlin(): string {
  const [command = 'ktlint', ...args] = process.env.KTLINT?.match(/\S+/g) ?? [];
  return checkFiles(/\.kt$/, command, args);
}

export function checkPlists(): string {
  return checkFiles(/\.(plist|entitlements|xcprivacy)$/, 'python3', ['-c', PLIST_PARSER]);
}

export function checkXml(): string {
  return checkFiles(/\.(xml|xcscheme)$/, 'xmllint', ['--noout']);
}
