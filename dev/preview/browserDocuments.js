function createPickedFile(file) {
  return { name: file.name, size: file.size, readText: () => file.text() };
}

export const browserDocuments = {
  pickFile() {
    return new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('change', () => resolve(createPickedFile(input.files[0])));
      input.addEventListener('cancel', () => resolve(null));
      input.click();
    });
  },

  async saveFile({ fileName, mimeType, text }) {
    const link = document.createElement('a');
    link.download = fileName;
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.click();
    URL.revokeObjectURL(link.href);
    return true;
  },
};
