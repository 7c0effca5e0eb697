import { parseSync, transformSync, traverse } from '@babel/core';
import { listSourceFiles } from './listSourceFiles';

// A worklet that calls an ordinary function works in Jest and in the preview, and throws on a phone.

const WORKLET_FILE_PATTERN = /react-native-reanimated|react-native-gesture-handler|'worklet'/;
const LIBRARY_WORKLET_PATTERN =
  /^(with[A-Z]\w+|cancelAnimation|clamp|interpolate(Color)?|measure|scheduleOnRN)$/;
const SHARED_VALUE_METHODS = ['get', 'set'];

const PARSER_OPTIONS = { configFile: false, parserOpts: { plugins: ['jsx'] } };

function listDeclaredWorkletNames({ source }) {
  const names = [];
  traverse(parseSync(source, PARSER_OPTIONS), {
    DirectiveLiteral(directivePath) {
      const { node, parent } = directivePath.getFunctionParent();
      names.push((node.id ?? parent.id)?.name);
    },
  });
  return names;
}

/** Returns the code strings that the worklets plugin generates for the UI thread. */
function listWorkletCode({ filePath, source }) {
  const { ast } = transformSync(source, {
    ...PARSER_OPTIONS,
    filename: filePath,
    ast: true,
    plugins: [['react-native-worklets/plugin', { disableSourceMaps: true }]],
  });
  const codeStrings = [];
  traverse(ast, {
    StringLiteral({ node, parent }) {
      if (parent.key?.name === 'code') {
        codeStrings.push(node.value);
      }
    },
  });
  return codeStrings;
}

function findUnsafeCalls(code, workletNames) {
  const unsafeCalls = [];
  traverse(parseSync(code, PARSER_OPTIONS), {
    'CallExpression|OptionalCallExpression'({ node, scope }) {
      const isCaptured = ({ name }) =>
        String(scope.getBinding(name)?.path).endsWith('this.__closure');
      const { callee } = node;
      const methodName = callee.property?.name;
      const isUnsafe = methodName
        ? isCaptured(callee.object) &&
          !SHARED_VALUE_METHODS.includes(methodName) &&
          !(methodName in [])
        : isCaptured(callee) &&
          !LIBRARY_WORKLET_PATTERN.test(callee.name) &&
          !workletNames.includes(callee.name);
      // A function created on the UI thread cannot be sent to the JavaScript thread.
      const schedulesLocalFunction =
        callee.name === 'scheduleOnRN' && !isCaptured(node.arguments[0]);
      if (isUnsafe || schedulesLocalFunction) {
        unsafeCalls.push(code.slice(callee.start, callee.end));
      }
    },
  });
  return unsafeCalls;
}

function findUnsafeCallsInFiles(files) {
  const workletNames = files.flatMap(listDeclaredWorkletNames);
  return files.flatMap(listWorkletCode).flatMap(code => findUnsafeCalls(code, workletNames));
}

test.each([
  ['onClose()', 'onClose'],
  ['navigation.goBack()', 'navigation.goBack'],
  ['scheduleOnRN(() => 1)', 'scheduleOnRN'],
])('reports %s in a gesture callback', (statement, expectedCall) => {
  const source = `Gesture.Pan().onEnd(() => { ${statement}; });`;

  expect(findUnsafeCallsInFiles([{ filePath: __filename, source }])).toEqual([expectedCall]);
});

test('the worklets in src call only worklets', () => {
  const files = listSourceFiles().filter(({ source }) => WORKLET_FILE_PATTERN.test(source));

  expect(findUnsafeCallsInFiles(files)).toEqual([]);
});
