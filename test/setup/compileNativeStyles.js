const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
const { getNativeStylesPath } = require('./nativeStyles');

/** Compiles the Tailwind classes as Metro does, so that tests render with the phone's styles. */
module.exports = function compileNativeStyles() {
  for (const platform of ['android', 'ios']) {
    const css = execFileSync(
      process.execPath,
      [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css', '--no-autoprefixer'],
      { env: { ...process.env, NATIVEWIND_OS: platform }, stdio: 'pipe' },
    );
    const styles = cssToReactNativeRuntime(css, {
      ...cssToReactNativeRuntimeOptions,
      inlineRem: 16,
    });
    const outputPath = getNativeStylesPath(platform);
    fs.mkdirSync(path.dirname(outputPath), { recursive: true });
    fs.writeFileSync(outputPath, JSON.stringify(styles));
  }
};
