/** Browser stand-ins for UXP's `uxp` and `fs` modules. */
import type { FolderEntry, UxpModules } from '../src/host/UxpModules.ts';
import type { FakeHostState } from './FakeHostState.ts';

function createDirectory(state: FakeHostState, path: string): FolderEntry {
  return {
    createFolder: async (name) => createDirectory(state, `${path}/${name}`),
    async createFile(name) {
      const nativePath = `${path}/${name}`;
      return { nativePath, write: async (text) => (state.savedTextByPath[nativePath] = text) };
    },
  };
}

export function createFakeUxp(state: FakeHostState): UxpModules['uxp'] {
  return {
    storage: {
      localFileSystem: { getDataFolder: async () => createDirectory(state, '/PluginData') },
      secureStorage: {
        getItem: async (key) =>
          Uint8Array.from(localStorage.getItem(key) ?? '', (character) => character.charCodeAt(0)),
        setItem: async (key, value) => localStorage.setItem(key, value),
        removeItem: async (key) => localStorage.removeItem(key),
      },
    },
  };
}

async function fetchFile(path: string): Promise<ArrayBuffer> {
  const response = await fetch(path);
  if (!response.ok) throw new Error(`No such file: ${path}`);
  return response.arrayBuffer();
}

export function createFakeFs(): UxpModules['fs'] {
  const contentByDescriptor = new Map<number, ArrayBuffer>();
  let lastDescriptor = 0;
  return {
    lstat: async (path) => ({ size: (await fetchFile(path)).byteLength }),
    async open(path) {
      const descriptor = ++lastDescriptor;
      contentByDescriptor.set(descriptor, await fetchFile(path));
      return descriptor;
    },
    async read(descriptor, buffer, offset, length, position) {
      const content = contentByDescriptor.get(descriptor);
      if (!content) throw new Error(`Descriptor ${descriptor} is not open`);
      const bytes = new Uint8Array(content.slice(position, position + length));
      new Uint8Array(buffer).set(bytes, offset);
      return { bytesRead: bytes.length };
    },
    close: async (descriptor) => contentByDescriptor.delete(descriptor),
  };
}
