const fs = require('node:fs');
const path = require('node:path');

function getNativeStylesPath(platform) {
  return path.join(__dirname, '../../build/jest', `styles.${platform}.json`);
}

function readNativeStyles(platform) {
  return JSON.parse(fs.readFileSync(getNativeStylesPath(platform), 'utf8'));
}

module.exports = { getNativeStylesPath, readNativeStyles };
