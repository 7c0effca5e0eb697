import { Platform } from 'react-native';

const HTML_BY_CHARACTER = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '\n': '<br>' };
const CHARACTER_BY_HTML = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '<br>': '\n' };

// Notifee parses notification text as HTML on Android only.
export function encodeNotificationText(text) {
  return Platform.OS === 'android'
    ? text.replace(/[&<>\n]/g, character => HTML_BY_CHARACTER[character])
    : text;
}

export function decodeNotificationText(text) {
  return Platform.OS === 'android'
    ? text.replace(/&amp;|&lt;|&gt;|<br>/g, html => CHARACTER_BY_HTML[html])
    : text;
}
