import assert from 'node:assert/strict';
import { LANGUAGES, type Language } from '../../src/domain/language';
import { listCaptures, listNativeFiles, readText } from './project';

const IOS_STRING_PATTERN = /^"([^"]+)" = "[^"]+";$/gm;
/** aapt rejects a plain apostrophe, so a string with one does not match. */
const ANDROID_STRING_PATTERN = /<string name="(\w+)">[^<']+<\/string>/g;

function assertTranslations(
  englishPath: string,
  keyPattern: RegExp,
  getTranslationPath: (language: Language) => string,
): void {
  const expectedKeys = listCaptures(readText(englishPath), keyPattern);
  for (const path of LANGUAGES.filter(language => language !== 'en').map(getTranslationPath)) {
    const keys = listCaptures(readText(path), keyPattern);
    assert.deepEqual(keys, expectedKeys, `${path} must define exactly: ${expectedKeys.join(', ')}`);
  }
}

export function checkTranslations(): string {
  for (const path of listNativeFiles(/\/en\.lproj\//)) {
    assertTranslations(path, IOS_STRING_PATTERN, language =>
      path.replace('en.lproj', `${language === 'pt' ? 'pt-BR' : language}.lproj`),
    );
  }
  for (const path of listNativeFiles(/\/values\/strings\.xml$/)) {
    assertTranslations(path, ANDROID_STRING_PATTERN, language =>
      path.replace('/values/', `/values-${language}/`),
    );
  }
  return `${LANGUAGES.length} languages`;
}

/** Returns the resources that the file at `path` defines, as `type/name`. */
function listDefinedResources(path: string): string[] {
  const xml = readText(path);
  return [
    ...listCaptures(path, /\/res\/([a-z]+)[^/]*\/(\w+)\.xml$/g),
    ...listCaptures(xml, /<(?:string-)?(array|color|string|style) name="(\w+)"/g),
    ...listCaptures(xml, /@\+(id)\/(\w+)/g),
  ];
}

export function checkAndroidResources(): string {
  const resources = new Set(listNativeFiles(/\/res\/.*\.xml$/).flatMap(listDefinedResources));
  for (const path of listNativeFiles(/\.(kt|xml)$/)) {
    // AppCompat defines the resources whose names start with `abc_`.
    const pattern = path.endsWith('.kt') ? /(?<![\w.])R\.(\w+)\.(\w+)/g : /@(\w+)\/(?!abc_)(\w+)/g;
    for (const reference of listCaptures(readText(path), pattern)) {
      assert(resources.has(reference), `${path} references the undefined resource ${reference}`);
    }
  }
  return `${resources.size} resources`;
}
