import path from 'node:path';
import { listFiles, readText, readXmlElements } from './projectFiles';

export const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
export const RESOURCE_DIRECTORY = 'android/app/src/main/res';

export function getGradleSetting(settingName) {
  const [, value] = readText('android/app/build.gradle').match(`${settingName} "?([\\w.-]+)`);
  return value;
}

// className is relative to the namespace, as in the manifest: ".MainActivity".
export function getKotlinSourcePath(className) {
  const qualifiedName = getGradleSetting('namespace') + className;
  return `android/app/src/main/java/${qualifiedName.replaceAll('.', '/')}.kt`;
}

export function listResourcePaths() {
  return listFiles(RESOURCE_DIRECTORY)
    .filter(directoryName => !directoryName.startsWith('.'))
    .map(directoryName => `${RESOURCE_DIRECTORY}/${directoryName}`)
    .flatMap(directory => listFiles(directory).map(fileName => `${directory}/${fileName}`));
}

export function listDefinedResources() {
  return listResourcePaths().flatMap(resourcePath => {
    const { dir, name, ext } = path.parse(resourcePath);
    const [resourceType] = path.basename(dir).split('-');
    if (resourceType === 'values' && ext === '.xml') {
      return readXmlElements(resourcePath, '*')
        .filter(element => element.parentNode.nodeName === 'resources')
        .map(element => `@${element.tagName}/${element.getAttribute('name')}`);
    }
    return [`@${resourceType}/${name}`];
  });
}

export function listReferencedResources(xmlPath) {
  return readXmlElements(xmlPath, '*')
    .flatMap(element => [
      element.textContent,
      ...Array.from(element.attributes, attribute => attribute.value),
    ])
    .filter(value => /^@\w+\/[\w.]+$/.test(value));
}
