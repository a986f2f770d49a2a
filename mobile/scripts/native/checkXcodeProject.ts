import { parse } from '@bacons/xcode/json';
import assert from 'node:assert/strict';
import { dirname } from 'node:path';
import { z } from 'zod';
import { hasFile, listCaptures, listNativeFiles, readText } from './project';

const PROJECT_PATH = 'ios/Hookline.xcodeproj/project.pbxproj';

const objectsSchema = z.record(
  z.string(),
  z.object({
    isa: z.string(),
    path: z.string().optional(),
    sourceTree: z.string().optional(),
    fileRef: z.string().optional(),
    children: z.array(z.string()).default([]),
    files: z.array(z.string()).default([]),
    buildPhases: z.array(z.string()).default([]),
  }),
);

type ProjectObjects = z.infer<typeof objectsSchema>;

/** A reference's path is relative to the paths of its ancestor groups. */
function resolvePath(objects: ProjectObjects, id: string): string {
  const parentId = Object.keys(objects).find(key => objects[key]?.children.includes(id));
  const directory = parentId ? resolvePath(objects, parentId) : 'ios';
  const path = objects[id]?.path;
  return path ? `${directory}/${path}` : directory;
}

function listReferencedPaths(objects: ProjectObjects, projectText: string): string[] {
  const filePaths = Object.entries(objects)
    .filter(([, { isa, sourceTree }]) => isa === 'PBXFileReference' && sourceTree === '<group>')
    .map(([id]) => resolvePath(objects, id))
    .filter(path => !path.startsWith('ios/Pods/'));
  const settingPattern = /(?:INFOPLIST_FILE|CODE_SIGN_ENTITLEMENTS) = "?([^";]+)/g;
  const settingPaths = listCaptures(projectText, settingPattern).map(path => `ios/${path}`);
  const imagePaths = listNativeFiles(/\.xcassets\/.*Contents\.json$/).flatMap(path =>
    listCaptures(readText(path), /"filename" ?: "(.+)"/g).map(name => `${dirname(path)}/${name}`),
  );
  return [...filePaths, ...settingPaths, ...imagePaths];
}

function listTargetMemberPaths(objects: ProjectObjects): string[] {
  return Object.values(objects)
    .flatMap(target => target.buildPhases)
    .flatMap(phaseId => objects[phaseId]?.files ?? [])
    .flatMap(buildFileId => objects[buildFileId]?.fileRef ?? [])
    .flatMap(referenceId => [referenceId, ...(objects[referenceId]?.children ?? [])])
    .map(referenceId => resolvePath(objects, referenceId));
}

export function checkXcodeProject(): string {
  const projectText = readText(PROJECT_PATH);
  const objects = objectsSchema.parse(parse(projectText).objects);

  for (const id of listCaptures(projectText, /\b([0-9A-F]{24})\b/g)) {
    assert(id in objects, `${PROJECT_PATH} references the undefined object ${id}`);
  }
  const referencedPaths = listReferencedPaths(objects, projectText);
  for (const path of referencedPaths) {
    assert(hasFile(path), `${PROJECT_PATH} references the missing file ${path}`);
  }
  const memberPaths = listTargetMemberPaths(objects);
  for (const path of listNativeFiles(/^ios\/.*\.(swift|strings|xcprivacy)$/)) {
    assert(memberPaths.includes(path), `${path} belongs to no target`);
  }
  const podDirectories = listNativeFiles(/\.podspec$/).map(dirname);
  for (const path of listNativeFiles(/^modules\/.*\.swift$/)) {
    const hasPod = podDirectories.some(directory => path.startsWith(`${directory}/`));
    assert(hasPod, `${path} belongs to no pod`);
  }
  return `${referencedPaths.length} file references`;
}
