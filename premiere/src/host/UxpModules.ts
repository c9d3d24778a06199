import type { premierepro } from '@adobe/premierepro';

interface FileEntry {
  nativePath: string;
  write(text: string): Promise<unknown>;
}

export interface FolderEntry {
  createFolder(name: string): Promise<FolderEntry>;
  createFile(name: string): Promise<FileEntry>;
}

/**
 * The modules that UXP provides, which an entry point passes to `renderPanel`. `uxp` and `fs` list
 * only what the panel calls, with the signatures of Adobe's API reference.
 */
export interface UxpModules {
  premiere: premierepro;
  uxp: {
    storage: {
      localFileSystem: { getDataFolder(): Promise<FolderEntry> };
      secureStorage: {
        getItem(key: string): Promise<Uint8Array | undefined>;
        setItem(key: string, value: string): Promise<void>;
        removeItem(key: string): Promise<void>;
      };
    };
  };
  fs: {
    lstat(path: string): Promise<{ size: number }>;
    open(path: string, flag: 'r'): Promise<number>;
    read(
      descriptor: number,
      buffer: ArrayBuffer,
      offset: number,
      length: number,
      position: number,
    ): Promise<{ bytesRead: number }>;
    close(descriptor: number): Promise<unknown>;
  };
}
