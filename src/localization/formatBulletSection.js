/** Returns `heading` above one bulleted line for each of `items`, for shared text. */
export function formatBulletSection(heading, items) {
  return [heading, ...items.map(item => `• ${item}`)].join('\n');
}
