import fs from 'node:fs';
import path from 'node:path';
import { parseSync, traverse } from '@babel/core';
import { Platform } from 'react-native';
import { readNativeStyles } from './setup/nativeStyles';

const SOURCE_DIRECTORY = path.join(__dirname, '../src');
const CLASS_HOLDER_PATTERN = /class_?name/i;

/** Whether the node is a prop, property, variable or function whose name contains "className". */
function isClassHolder({ node }) {
  const identifier = node.name ?? node.key ?? node.id ?? node.left;
  return CLASS_HOLDER_PATTERN.test(identifier?.name ?? '');
}

function listClassNames(filePath) {
  const classNames = [];
  function collectClassNames(nodePath, text) {
    if (nodePath.findParent(isClassHolder) && !nodePath.parentPath.isBinaryExpression()) {
      classNames.push(...text.split(/\s+/).filter(Boolean));
    }
  }
  const options = { configFile: false, parserOpts: { plugins: ['jsx'] } };
  traverse(parseSync(fs.readFileSync(filePath, 'utf8'), options), {
    StringLiteral: nodePath => collectClassNames(nodePath, nodePath.node.value),
    TemplateElement: nodePath => collectClassNames(nodePath, nodePath.node.value.raw),
  });
  return classNames;
}

// Classes such as grid and truncate work in a browser and do nothing on a phone.
test('every class in src has a native rule without warnings', () => {
  const { rules } = readNativeStyles(Platform.OS);
  const classNames = fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(fileName => /(?<!\.test)\.jsx?$/.test(fileName))
    .flatMap(fileName => listClassNames(path.join(SOURCE_DIRECTORY, fileName)));

  const unsupportedNames = classNames.filter(
    name => !rules[name] || rules[name].warnings?.length > 0 || name.startsWith('ring'),
  );

  expect(classNames).toContain('bg-surface');
  expect(unsupportedNames).toEqual([]);
});
