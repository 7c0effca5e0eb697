import { assertString } from './assertString';

function createPickedFile({ name, text, size = new TextEncoder().encode(text).length }) {
  let isRead = false;
  return {
    name,
    size,
    async readText() {
      // iOS moves the picked file on the first read. Android cannot copy an empty file.
      if (isRead) {
        throw new Error(`readText must be called once for ${name}`);
      }
      if (size === 0) {
        throw new Error('No data was copied to the destination file');
      }
      isRead = true;
      return text;
    },
  };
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
