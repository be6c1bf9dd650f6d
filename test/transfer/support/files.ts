import type { ExportFile, ReadableFile } from '@/services/files';

/** content is bytes, text, or a value to write as JSON. */
export function createFile(content: unknown, name = 'file'): ReadableFile {
  const bytes =
    content instanceof Uint8Array
      ? content
      : Buffer.from(
          typeof content === 'string' ? content : JSON.stringify(content),
        );
  return {
    name,
    sizeBytes: bytes.length,
    readBytes: async (offset, byteCount) =>
      bytes.subarray(offset, offset + byteCount),
  };
}

/** Records what happens to one export in `output`. */
export function createExportRecorder(overrides: Partial<ExportFile> = {}) {
  const output = { name: '', text: '', isShared: false, isDeleted: false };
  return {
    output,
    async createExportFile(name: string): Promise<ExportFile> {
      output.name = name;
      return {
        async appendText(text) {
          output.text += text;
        },
        close: async () => Buffer.byteLength(output.text),
        async share() {
          output.isShared = true;
          return true;
        },
        async delete() {
          output.isDeleted = true;
        },
        ...overrides,
      };
    },
  };
}
