import { parseSync, traverse } from '@babel/core';
import { Platform } from 'react-native';
import { listSourceFiles } from './listSourceFiles';
import { readNativeStyles } from './setup/nativeStyles';

const CLASS_HOLDER_PATTERN = /class_?name/i;

/** Whether the node is a prop, property, variable or function whose name contains "className". */
function isClassHolder({ node }) {
  const identifier = node.name ?? node.key ?? node.id ?? node.left;
  return CLASS_HOLDER_PATTERN.test(identifier?.name ?? '');
}

function listClassNames({ source }) {
  const classNames = [];
  function collectClassNames(nodePath, text) {
    if (nodePath.findParent(isClassHolder) && !nodePath.parentPath.isBinaryExpression()) {
      classNames.push(...text.split(/\s+/).filter(Boolean));
    }
  }
  const options = { configFile: false, parserOpts: { plugins: ['jsx'] } };
  traverse(parseSync(source, options), {
    StringLiteral: nodePath => collectClassNames(nodePath, nodePath.node.value),
    TemplateElement: nodePath => collectClassNames(nodePath, nodePath.node.value.raw),
  });
  return classNames;
}

// Classes such as grid and truncate work in a browser and do nothing on a phone.
test('every class in src has a native rule without warnings', () => {
  const { rules } = readNativeStyles(Platform.OS);
  const classNames = listSourceFiles().flatMap(listClassNames);

  const unsupportedNames = classNames.filter(
    name => !rules[name] || rules[name].warnings?.length > 0 || name.startsWith('ring'),
  );

  expect(classNames).toContain('bg-surface');
  expect(unsupportedNames).toEqual([]);
});
