import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { MediaFiles } from './files.adapter';

/** Those of expo-camera, expo-image-manipulator and expo-audio on Android and on iOS. */
const CAPTURE_FOLDERS = ['Camera', 'ImageManipulator', 'Audio', 'ExpoAudio'];
/** The app that a file was handed to may still be reading it after the share sheet closes. */
const SHARED_FOLDER = 'Shared';

function folderIn(parent: Directory, name: string): Directory {
  const folder = new Directory(parent, name);
  folder.create({ idempotent: true });
  return folder;
}

const uriIfPresent = (file: File): string | null => (file.exists ? file.uri : null);

function deleteIfPresent(item: File | Directory): void {
  if (item.exists) item.delete();
}

async function clearCacheFolders(names: string[]): Promise<void> {
  names.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name)));
}

function filesUnder(prefix: string): MediaFiles {
  const downloads = `${prefix}downloads`;
  const keptFolder = (): Directory => folderIn(Paths.document, `${prefix}outbox`);
  const keptFile = (name: string): File => new File(keptFolder(), name);
  const downloadedFile = (name: string): File => new File(folderIn(Paths.cache, downloads), name);

  return {
    keep: (name, uri) => new File(uri).copy(keptFile(name)),
    keptNames: async () =>
      keptFolder()
        .list()
        .map(({ name }) => name),
    keptUri: async (name) => uriIfPresent(keptFile(name)),
    async keptAsFormPart(name) {
      const uri = uriIfPresent(keptFile(name));
      // React Native's FormData takes a file's address where a browser's takes a Blob.
      return uri === null ? null : ({ uri, name, type: 'application/octet-stream' } as Partial<Blob> as Blob);
    },
    removeKept: async (name) => deleteIfPresent(keptFile(name)),

    async saveDownload(name, bytes) {
      const file = downloadedFile(name);
      file.write(bytes);
      return file.uri;
    },
    downloadUri: async (name) => uriIfPresent(downloadedFile(name)),
    clearDownloads: () => clearCacheFolders([downloads]),
    clearLeftovers: () => clearCacheFolders([SHARED_FOLDER, ...CAPTURE_FOLDERS]),

    async share({ url, headers, name, mimeType }, isWanted) {
      const target = new File(folderIn(Paths.cache, SHARED_FOLDER), name);
      const file = await File.downloadFileAsync(url, target, { headers, idempotent: true }).catch(() => null);
      if (file && isWanted()) await shareAsync(file.uri, { mimeType });
      else deleteIfPresent(target);
      return file !== null;
    },
    underPrefix: filesUnder,
  };
}

export const expoFiles = filesUnder('');
