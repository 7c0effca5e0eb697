import {
  listDefinedResources,
  listReferencedResources,
  listResourcePaths,
  MANIFEST_PATH,
  RESOURCE_DIRECTORY,
} from './androidProject';
import { readXmlElements } from './projectFiles';

const APPCOMPAT_RESOURCE_PATTERN = /^@\w+\/abc_/;

const xmlPaths = [
  MANIFEST_PATH,
  ...listResourcePaths().filter(filePath => filePath.endsWith('.xml')),
];
const references = Array.from(new Set(xmlPaths.flatMap(listReferencedResources))).filter(
  reference => !APPCOMPAT_RESOURCE_PATTERN.test(reference),
);

function listColorNames(directoryName) {
  const colors = readXmlElements(`${RESOURCE_DIRECTORY}/${directoryName}/colors.xml`, 'color');
  return colors.map(color => color.getAttribute('name'));
}

test.each(references)('defines the referenced resource %s', reference => {
  expect(listDefinedResources()).toContain(reference);
});

test('has a dark variant of every colour', () => {
  expect(listColorNames('values-night')).toEqual(listColorNames('values'));
});

test.each(['ic_launcher', 'ic_launcher_round'])('gives %s all three adaptive layers', iconName => {
  const [, ...layers] = readXmlElements(
    `${RESOURCE_DIRECTORY}/mipmap-anydpi-v26/${iconName}.xml`,
    '*',
  );

  expect(layers.map(layer => layer.tagName)).toEqual(['background', 'foreground', 'monochrome']);
});

test('protects the notification icon from resource shrinking', () => {
  const [resources] = readXmlElements(`${RESOURCE_DIRECTORY}/raw/understory_keep.xml`, 'resources');

  expect(resources.getAttribute('tools:keep')).toBe('@drawable/ic_notification');
});
