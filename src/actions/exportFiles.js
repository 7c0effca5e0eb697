function getExportDirectory(fileSystem) {
  return `${fileSystem.cacheDirectory}/exports`;
}

export async function clearExports({ fileSystem }) {
  const exportDirectory = getExportDirectory(fileSystem);
  if (await fileSystem.exists(exportDirectory)) {
    await fileSystem.remove(exportDirectory);
  }
}

/**
 * Replaces the previous export with a PNG and resolves to its URI. The file outlives the share
 * sheet, because the receiving app may read it later.
 */
export async function writeExportImage(services, base64) {
  const { fileSystem } = services;
  const exportDirectory = getExportDirectory(fileSystem);
  // Receiving apps cache thumbnails by URI, so each export has a new name.
  const path = `${exportDirectory}/understory-map-${Date.now()}.png`;
  await clearExports(services);
  await fileSystem.makeDirectory(exportDirectory);
  await fileSystem.writeBase64(path, base64);
  return fileSystem.getFileUri(path);
}
