import path from 'node:path';
import xcode from 'xcode';
import { resolvePath } from './projectFiles';

const project = xcode.project(resolvePath('ios/Understory.xcodeproj/project.pbxproj')).parseSync();
const { objects } = project.hash.project;
const { uuid: targetId, firstTarget: target } = project.getFirstTarget();
const pathsByFileId = new Map(
  listFileEntries(project.getFirstProject().firstProject.mainGroup, 'ios'),
);

function removeQuotes(value = '') {
  return String(value).replace(/^"|"$/g, '');
}

function listFileEntries(objectId, parentPath) {
  const object = objects.PBXGroup[objectId] ?? objects.PBXFileReference[objectId];
  // Other source trees hold SDK frameworks and build products.
  if (removeQuotes(object.sourceTree) !== '<group>') {
    return [];
  }
  const objectPath = path.posix.join(parentPath, removeQuotes(object.path));
  if (object.isa === 'PBXGroup') {
    return object.children.flatMap(child => listFileEntries(child.value, objectPath));
  }
  return [[objectId, objectPath]];
}

export function getTargetId() {
  return targetId;
}

export function listReferencedPaths() {
  return Array.from(pathsByFileId.values());
}

export function listBuildPhasePaths(phaseType) {
  const phase = target.buildPhases.map(({ value }) => objects[phaseType][value]).find(Boolean);
  return phase.files.map(({ value }) => pathsByFileId.get(objects.PBXBuildFile[value].fileRef));
}

export function getFileType(filePath) {
  const [fileId] = Array.from(pathsByFileId).find(([, entryPath]) => entryPath === filePath);
  return objects.PBXFileReference[fileId].lastKnownFileType;
}

export function getBuildSetting(configurationName, settingName) {
  const { buildConfigurations } = objects.XCConfigurationList[target.buildConfigurationList];
  const { buildSettings } = buildConfigurations
    .map(({ value }) => objects.XCBuildConfiguration[value])
    .find(({ name }) => name === configurationName);
  return removeQuotes(buildSettings[settingName]);
}
