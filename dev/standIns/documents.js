import { assertString } from './assertString';

function createPickedFile({ name, text, size = new TextEncoder().encode(text).length }) {
  return { name, size, readText: async () => text };
}

export function createDocuments() {
  const savedFiles = [];
  let nextFile = null;
  let isNextSaveCanceled = false;

  return {
    savedFiles,

    async pickFile() {
      const file = nextFile;
      nextFile = null;
      return file && createPickedFile(file);
    },

    async saveFile({ fileName, mimeType, text }) {
      assertString('fileName', fileName);
      assertString('mimeType', mimeType);
      assertString('text', text);
      if (isNextSaveCanceled) {
        isNextSaveCanceled = false;
        return false;
      }
      savedFiles.push({ fileName, mimeType, text });
      return true;
    },

    setNextFile(file) {
      nextFile = file;
    },

    cancelNextSave() {
      isNextSaveCanceled = true;
    },
  };
}
