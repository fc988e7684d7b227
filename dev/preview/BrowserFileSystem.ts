import { FakeFileSystem } from '@crochet/fakes/FakeFileSystem';

const CACHE_NAME = 'files';

/** Keeps its files in the browser's Cache Storage, so that they survive a reload. */
export class BrowserFileSystem extends FakeFileSystem {
  private readonly cache = caches.open(CACHE_NAME);
  private readonly urisByContent = new WeakMap<Uint8Array, string>();
  private lastWrite: Promise<unknown> = Promise.resolve();

  override getUri = (path: string): string => {
    const content = this.readFile(path);
    const uri = this.urisByContent.get(content) ?? URL.createObjectURL(this.getBlob(path));
    this.urisByContent.set(content, uri);
    return uri;
  };

  async loadFiles(): Promise<void> {
    const cache = await this.cache;
    for (const request of await cache.keys()) {
      const response = await cache.match(request);
      if (response) {
        const path = decodeURIComponent(new URL(request.url).pathname.slice(1));
        this.contentsByPath.set(path, new Uint8Array(await response.arrayBuffer()));
      }
    }
  }

  protected override setContent(path: string, content: Uint8Array<ArrayBuffer> | undefined): void {
    super.setContent(path, content);
    const url = `/${encodeURIComponent(path)}`;
    this.lastWrite = this.lastWrite.then(async () => {
      const cache = await this.cache;
      await (content ? cache.put(url, new Response(content)) : cache.delete(url));
    });
  }
}
