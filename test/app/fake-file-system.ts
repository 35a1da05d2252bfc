const CACHE = 'file:///cache/';

type Site = (url: string, headers: Record<string, string>) => Promise<{ status: number; body: Uint8Array }>;

const noSite: Site = async () => ({ status: 404, body: new Uint8Array() });

/** The test's side of the phone's files, and of the web that it downloads from. */
export const disk = {
  files: new Map<string, Uint8Array>(),
  folders: new Set([CACHE]),
  site: noSite,
  /** What the person chooses in a file or folder picker; null to cancel. */
  picked: null as string | null,
  shared: [] as string[],
  reset() {
    this.files = new Map();
    this.folders = new Set([CACHE]);
    this.site = noSite;
    this.picked = null;
    this.shared = [];
  },
};

type Part = string | { uri: string };

function join(parts: Part[]): string {
  return parts.map((part) => (typeof part === 'string' ? part : part.uri).replace(/\/$/, '')).join('/');
}

function claim(uri: string): void {
  if (!disk.folders.has(uri.replace(/[^/]+\/?$/, ''))) throw new Error('The parent directory does not exist');
  if (disk.files.has(uri) || disk.folders.has(uri)) throw new Error('The destination already exists');
}

interface DownloadOptions {
  headers?: Record<string, string>;
  signal?: AbortSignal;
  onProgress?: (progress: { bytesWritten: number; totalBytes: number }) => void;
}

class File {
  uri: string;

  constructor(...parts: Part[]) {
    this.uri = join(parts);
  }

  /** Android's downloader, the stricter of the two. */
  static async downloadFileAsync(
    url: string,
    to: File,
    { headers = {}, signal, onProgress }: DownloadOptions = {},
  ) {
    if (/[ "<>\\^`{|}]|%(?![\da-f]{2})|^[^?]*[[\]]/i.test(url)) throw new Error('Illegal character in URI');
    if (/[^ -~]/.test(Object.values(headers).join())) throw new Error('Unexpected char in a header value');
    const { status, body } = await new Promise<Awaited<ReturnType<Site>>>((resolve, reject) => {
      signal?.addEventListener('abort', () => reject(new Error('Aborted')));
      disk.site(url, headers).then(resolve, reject);
    });
    if (status < 200 || status > 299) throw new Error(`response has status: ${status}`);
    claim(to.uri);
    disk.files.set(to.uri, body);
    onProgress?.({ bytesWritten: body.length, totalBytes: -1 });
    if (signal?.aborted) throw new Error('Aborted');
    return new File(to.uri);
  }

  get exists() {
    return disk.files.has(this.uri);
  }

  get size() {
    return disk.files.get(this.uri)?.length ?? 0;
  }

  bytesSync() {
    const bytes = disk.files.get(this.uri);
    if (!bytes) throw new Error('The file does not exist');
    return bytes;
  }

  async bytes() {
    return this.bytesSync();
  }

  write(text: string) {
    // Writing over a longer file leaves its tail behind, as on Android's document providers.
    const bytes = Buffer.from(text);
    disk.files.set(this.uri, new Uint8Array(Buffer.concat([bytes, this.bytesSync().subarray(bytes.length)])));
  }

  open() {
    const bytes = this.bytesSync();
    return { readBytes: (length: number) => bytes.slice(0, length), close: () => undefined };
  }

  async move(to: File) {
    await Promise.resolve();
    claim(to.uri);
    disk.files.set(to.uri, this.bytesSync());
    this.delete();
    this.uri = to.uri;
  }

  delete() {
    if (!disk.files.delete(this.uri)) throw new Error('The file does not exist');
  }
}

class Directory {
  readonly uri: string;

  constructor(...parts: Part[]) {
    this.uri = `${join(parts)}/`;
  }

  get exists() {
    return disk.folders.has(this.uri);
  }

  static async pickDirectoryAsync() {
    if (disk.picked === null) throw Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' });
    return new Directory(disk.picked);
  }

  createFile(name: string) {
    const file = new File(this, name);
    claim(file.uri);
    disk.files.set(file.uri, new Uint8Array());
    return file;
  }

  create() {
    claim(this.uri);
    disk.folders.add(this.uri);
  }

  delete() {
    if (!this.exists) throw new Error('The directory does not exist');
    for (const entries of [disk.files, disk.folders]) {
      for (const uri of entries.keys()) if (uri.startsWith(this.uri)) entries.delete(uri);
    }
  }
}

export const fileSystem = {
  File,
  Directory,
  FileMode: { ReadOnly: 'r' },
  Paths: { cache: new Directory(CACHE) },
};

export const documentPicker = {
  async getDocumentAsync({ type = '*/*' }) {
    // The provider calls every file octet-stream, so a narrower filter leaves nothing to choose.
    if (disk.picked === null || type !== '*/*') return { canceled: true, assets: null };
    const uri = `${CACHE}picked`;
    disk.files.set(uri, new File(disk.picked).bytesSync());
    return { canceled: false, assets: [{ uri, mimeType: 'application/octet-stream' }] };
  },
};

export const sharing = {
  async shareAsync(uri: string) {
    if (!uri.startsWith('file:') || !disk.files.has(uri))
      throw new Error('Only local file URLs are supported');
    disk.shared.push(uri);
  },
};
