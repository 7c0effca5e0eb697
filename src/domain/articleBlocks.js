const BLANK_LINE_PATTERN = /\n\s*\n/;
const SUBHEADING_PREFIX = '## ';

/** Splits a content `body` at its blank lines into `{ text, isSubheading }` blocks. */
export function parseArticleBlocks(body) {
  return body.split(BLANK_LINE_PATTERN).map(untrimmedBlock => {
    const block = untrimmedBlock.trim();
    const isSubheading = block.startsWith(SUBHEADING_PREFIX);
    return { text: isSubheading ? block.slice(SUBHEADING_PREFIX.length) : block, isSubheading };
  });
}
