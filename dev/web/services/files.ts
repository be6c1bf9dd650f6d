import type { ExportFile, FileService, ReadableFile } from '@/services/files';

function createReadableFile(file: File): ReadableFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async (offset, byteCount) =>
      new Uint8Array(
        await file.slice(offset, offset + byteCount).arrayBuffer(),
      ),
  };
}

function pickFiles() {
  return new Promise<ReadableFile[]>(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.multiple = true;
    input.onchange = () => resolve([...input.files!].map(createReadableFile));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function createExportFile(
  name: string,
  mimeType: string,
): Promise<ExportFile> {
  let chunks: Blob[] = [];
  const joinChunks = () => new Blob(chunks, { type: mimeType });

  return {
    async appendText(text) {
      chunks.push(new Blob([text]));
    },
    close: async () => joinChunks().size,
    async share() {
      const link = document.createElement('a');
      link.download = name;
      link.href = URL.createObjectURL(joinChunks());
      link.click();
      URL.revokeObjectURL(link.href);
      return true;
    },
    async delete() {
      chunks = [];
    },
  };
}

/** A file chooser stands in for the document picker, and a download for the share sheet. */
export const browserFiles: FileService = {
  pickFiles,
  createExportFile,
  // Blobs are garbage-collected, so no temporary file outlives its use.
  deleteTemporaryFiles: async () => {},
};
