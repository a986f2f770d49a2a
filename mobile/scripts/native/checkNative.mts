/** Checks the native projects without an SDK. Arguments select checks by name; the default is all. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkApiUrlRequirement, checkBundle } from './checkBundles';
import { checkAutolinking, checkCodegen, checkModuleInterfaces } from './checkLinking';
import { checkAndroidResources, checkTranslations } from './checkResources';
import { checkKotlin, checkPlists, checkSwift, checkXml } from './checkSyntax';
import { checkXcodeProject } from './checkXcodeProject';

/** Each check returns a summary, or throws. */
const CHECKS: Record<string, (outputDirectory: string) => string> = {
  swift: checkSwift,
  kotlin: checkKotlin,
  plist: checkPlists,
  xml: checkXml,
  xcode: checkXcodeProject,
  resources: checkAndroidResources,
  translations: checkTranslations,
  interfaces: checkModuleInterfaces,
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  'api-url': checkApiUrlRequirement,
  'ios-bundle': outputDirectory => checkBundle('ios', outputDirectory),
  'android-bundle': outputDirectory => checkBundle('android', outputDirectory),
};

const selectedNames = process.argv.slice(2);
for (const name of selectedNames.length > 0 ? selectedNames : Object.keys(CHECKS)) {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'hookline-native-'));
  try {
    const runCheck = CHECKS[name];
    if (!runCheck) throw new Error(`Unknown check. Use one of: ${Object.keys(CHECKS).join(', ')}`);
    console.log(`PASS ${name}: ${runCheck(outputDirectory)}`);
  } catch (error) {
    console.error(`FAIL ${name}: ${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
