import { assertFileSize, MANIFEST_FILE_NAME } from './manifestSchema';
import { parseJson } from './readContent';

const REQUEST_TIMEOUT_MS = 10_000;

/**
 * A ContentSource for a static host. `getManifest()` resolves to parsed but unvalidated JSON, and
 * `getFile(name)` to a Uint8Array. The timeout covers each request and its body.
 */
export function createHttpContentSource(storeUrl) {
  const baseUrl = storeUrl.replace(/\/$/, '');

  async function fetchBody(name, readBody) {
    const controller = new AbortController();
    const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(`${baseUrl}/${name}`, {
        // React Native implements no-store only as a `_` query parameter, and adds no header.
        cache: 'no-store',
        headers: { 'Cache-Control': 'no-cache' },
        // React Native stores and sends cookies by default.
        credentials: 'omit',
        signal: controller.signal,
      });
      if (response.status !== 200) {
        throw new Error(`${name}: expected HTTP status 200, received ${response.status}`);
      }
      // Reading an oversized body would copy all of it into the JavaScript heap.
      assertFileSize(name, Number(response.headers.get('Content-Length')));
      return await readBody(response);
    } finally {
      clearTimeout(timeoutId);
    }
  }

  return {
    async getManifest() {
      const text = await fetchBody(MANIFEST_FILE_NAME, response => response.text());
      return parseJson(MANIFEST_FILE_NAME, text);
    },

    async getFile(name) {
      return new Uint8Array(await fetchBody(name, response => response.arrayBuffer()));
    },
  };
}
