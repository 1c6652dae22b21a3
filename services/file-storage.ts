import { Directory, File, Paths } from 'expo-file-system';

/** A value that `FormData` uploads as a file. React Native takes a descriptor in place of a `Blob`. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

/** Paths are relative to the document directory, whose absolute path changes with each iOS update. */
export interface FileStorage {
  readText(path: string): Promise<string | null>;
  writeText(path: string, text: string): Promise<void>;
  /** Resolves to the size in bytes. A failed download leaves no file at `path`. */
  downloadFile(url: string, path: string, signal?: AbortSignal): Promise<number>;
  moveFile(sourceUri: string, path: string): Promise<void>;
  discardFile(uri: string): Promise<void>;
  /** Resolves to a URI that the players can open, or null if the file does not exist. */
  getUri(path: string): Promise<string | null>;
  getRecordingUpload(path: string): Promise<UploadPart | null>;
  deleteFile(path: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
}

function openFile(path: string): File {
  return new File(Paths.document, path);
}

function openFileForWriting(path: string): File {
  const file = openFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Writes through a temporary file, so that an interruption never leaves a partial file at `path`. */
async function writeAtomically(path: string, write: (file: File) => Promise<unknown>): Promise<void> {
  const temporaryPath = `${path}.partial`;
  try {
    const temporaryFile = openFileForWriting(temporaryPath);
    await write(temporaryFile);
    await temporaryFile.move(openFile(path), { overwrite: true });
  } catch (error) {
    deleteIfPresent(openFile(temporaryPath));
    throw error;
  }
}

export const deviceFileStorage: FileStorage = {
  async readText(path) {
    const file = openFile(path);
    return file.exists ? file.text() : null;
  },
  writeText: (path, text) => writeAtomically(path, async (file) => file.write(text)),
  async downloadFile(url, path, signal) {
    await writeAtomically(path, (file) => File.downloadFileAsync(url, file, { idempotent: true, signal }));
    return openFile(path).size;
  },
  moveFile: async (sourceUri, path) => new File(sourceUri).move(openFileForWriting(path)),
  discardFile: async (uri) => deleteIfPresent(new File(uri)),
  async getUri(path) {
    const file = openFile(path);
    return file.exists ? file.uri : null;
  },
  async getRecordingUpload(path) {
    const file = openFile(path);
    return file.exists ? { uri: file.uri, name: file.name, type: 'audio/mp4' } : null;
  },
  deleteFile: async (path) => deleteIfPresent(openFile(path)),
  deleteDirectory: async (path) => deleteIfPresent(new Directory(Paths.document, path)),
};
