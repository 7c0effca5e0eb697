import { assertString } from './assertString';

export function createShare({ fileSystem, onChange }) {
  const requests = [];

  function recordRequest(request) {
    requests.push(request);
    onChange?.();
  }

  return {
    requests,

    async shareText({ message }) {
      assertString('message', message);
      if (message === '') {
        throw new Error('message must not be empty');
      }
      recordRequest({ message });
    },

    async shareImage({ url, message }) {
      // The library's Android FileProvider exposes no other app directory.
      if (!fileSystem.getCachedFileUris().includes(url)) {
        throw new Error(`url must be the URI of a file in cacheDirectory, received ${url}`);
      }
      recordRequest({ message, url });
    },
  };
}
