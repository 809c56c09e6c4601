import type { FileLocation, FileStore } from '@/services/FileStore';

import type { ItemStore } from './ItemStore';

// Passing more arguments than this to String.fromCharCode can overflow the stack.
const CHUNK_BYTE_COUNT = 8192;

/** Stores each file as one base64 item whose key is `directory/name`. */
export function createFileStore(items: ItemStore): FileStore {
  async function readBase64(location: FileLocation): Promise<string> {
    const base64 = await items.getItem(getPath(location));
    if (base64 === null) throw new Error(`The file ${getPath(location)} does not exist.`);
    return base64;
  }

  async function readBytes(location: FileLocation): Promise<Uint8Array> {
    return decodeBase64(await readBase64(location));
  }

  function writeBytes(location: FileLocation, bytes: Uint8Array): Promise<void> {
    return items.setItem(getPath(location), encodeBase64(bytes));
  }

  return {
    readBytes,
    writeBytes,
    readText: async (location) =>
      new TextDecoder('utf-8', { ignoreBOM: true }).decode(await readBytes(location)),
    writeText: (location, text) => writeBytes(location, new TextEncoder().encode(text)),
    hasFile: async (location) => (await items.getItem(getPath(location))) !== null,
    removeFile: (location) => items.removeItem(getPath(location)),
    async listFileNames(location) {
      const prefix = `${getPath(location)}/`;
      const paths = await items.getAllKeys();
      return paths
        .filter((path) => path.startsWith(prefix))
        .map((path) => path.slice(prefix.length));
    },
    getUri: async (location) => `data:image/jpeg;base64,${await readBase64(location)}`,
  };
}

function getPath({ directory, name }: FileLocation): string {
  return `${directory}/${name}`;
}

function encodeBase64(bytes: Uint8Array): string {
  let binary = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    binary += String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_BYTE_COUNT));
  }
  return btoa(binary);
}

function decodeBase64(base64: string): Uint8Array {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}
