import fs from 'node:fs';
import path from 'node:path';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import plist from 'plist';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

export function resolvePath(relativePath) {
  return path.join(ROOT_DIRECTORY, relativePath);
}

export function hasFile(relativePath) {
  return fs.existsSync(resolvePath(relativePath));
}

export function listFiles(relativePath) {
  return fs.readdirSync(resolvePath(relativePath)).sort();
}

export function listFontFileNames() {
  return listFiles('assets/fonts').filter(fileName => fileName.endsWith('.ttf'));
}

export function readText(relativePath) {
  return fs.readFileSync(resolvePath(relativePath), 'utf8');
}

export function readJson(relativePath) {
  return JSON.parse(readText(relativePath));
}

export function readPlist(relativePath) {
  return plist.parse(readText(relativePath));
}

export function readXmlElements(relativePath, tagName) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  const xmlDocument = parser.parseFromString(readText(relativePath), 'text/xml');
  return Array.from(xmlDocument.getElementsByTagName(tagName));
}
