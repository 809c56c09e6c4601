/**
 * `documents` is permanent and included in the phone's system backup. The system may empty `cache`.
 * `name` is relative to the directory, because the absolute path changes when iOS updates the app.
 */
export interface FileLocation {
  directory: 'documents' | 'cache';
  /** A file name, optionally in one subdirectory, such as `photos/3f2a.jpg`. */
  name: string;
}

/** A file that can be shared. On Android, other apps can be given only files in the cache. */
export interface ExportLocation extends FileLocation {
  directory: 'cache';
}

/** Holds the files that the user shares. The app empties it at launch. */
export const EXPORT_DIRECTORY: ExportLocation = { directory: 'cache', name: 'exports' };

export function getExportLocation(fileName: string): ExportLocation {
  return { ...EXPORT_DIRECTORY, name: `${EXPORT_DIRECTORY.name}/${fileName}` };
}

/** The app's private files. A write creates the subdirectory and replaces an existing file. */
export interface FileStore {
  writeText(location: FileLocation, text: string): Promise<void>;
  readText(location: FileLocation): Promise<string>;
  writeBytes(location: FileLocation, bytes: Uint8Array): Promise<void>;
  readBytes(location: FileLocation): Promise<Uint8Array>;
  hasFile(location: FileLocation): Promise<boolean>;
  /** Resolves without an error if the file does not exist. */
  removeFile(location: FileLocation): Promise<void>;
  /** Lists the file names in the subdirectory `location`; empty if it does not exist. */
  listFileNames(location: FileLocation): Promise<string[]>;
  /** A URI of an existing file that `Image` can display. */
  getUri(location: FileLocation): Promise<string>;
}
