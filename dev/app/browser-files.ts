import type { MediaFiles } from '@/device/files.adapter';

/** Keeps files in the browser's Cache Storage, which outlasts a reload and works offline. */
export function browserFiles(phoneName: string): MediaFiles {
  const [kept, downloads] = [`${phoneName} kept`, `${phoneName} downloads`];

  async function write(folder: string, name: string, content: Blob): Promise<void> {
    await (await caches.open(folder)).put(`/${name}`, new Response(content));
  }
  async function read(folder: string, name: string): Promise<Blob | null> {
    return (await caches.match(`/${name}`, { cacheName: folder }))?.blob() ?? null;
  }
  const uriOf = (content: Blob | null): string | null => content && URL.createObjectURL(content);
  const clearDownloads = async (): Promise<void> => void (await caches.delete(downloads));

  return {
    keep: async (name, uri) => write(kept, name, await (await fetch(uri)).blob()),
    keptNames: async () =>
      (await (await caches.open(kept)).keys()).map(({ url }) => new URL(url).pathname.slice(1)),
    keptUri: (name) => read(kept, name).then(uriOf),
    keptAsFormPart: (name) => read(kept, name),
    removeKept: async (name) => void (await (await caches.open(kept)).delete(`/${name}`)),
    async saveDownload(name, bytes) {
      const content = new Blob([bytes]);
      await write(downloads, name, content);
      return URL.createObjectURL(content);
    },
    downloadUri: (name) => read(downloads, name).then(uriOf),
    clearDownloads,
    async clearLeftovers() {},
    async share({ url, headers, name }, isWanted) {
      const content = await fetch(url, { headers })
        .then((reply) => (reply.ok ? reply.blob() : null))
        .catch(() => null);
      if (content && isWanted())
        Object.assign(document.createElement('a'), { href: uriOf(content), download: name }).click();
      return content !== null;
    },
    underPrefix: (prefix) => browserFiles(prefix + phoneName),
  };
}
