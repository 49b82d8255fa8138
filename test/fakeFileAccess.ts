// An in-memory react-native-file-access. Each function fails wherever the Android or the iOS implementation does.
import {basename, dirname} from 'node:path';

export const Dirs = {CacheDir: '/cache'};
export const Util = {basename};

const contentsByPath = new Map<string, string>();
const directories = new Set<string>();

function toPath(pathOrUri: string): string {
  return pathOrUri.startsWith('file://') ? decodeURIComponent(new URL(pathOrUri).pathname) : pathOrUri;
}

/** Replaces the file system with an empty cache directory and `files`, which maps paths to contents. */
export function resetFiles(files: Record<string, string> = {}): void {
  contentsByPath.clear();
  directories.clear();
  directories.add(Dirs.CacheDir);
  Object.entries(files).forEach(([path, contents]) => contentsByPath.set(path, contents));
}

export function listFilePaths(): string[] {
  return [...contentsByPath.keys()];
}

export const FileSystem = {
  async readFile(path: string) {
    const contents = contentsByPath.get(toPath(path));
    if (contents === undefined) throw new Error(`ENOENT: ${path}`);
    return contents;
  },
  async writeFile(path: string, contents: string) {
    if (!directories.has(dirname(path))) throw new Error(`ENOENT: ${dirname(path)}`);
    contentsByPath.set(path, contents);
  },
  async cp(source: string, target: string) {
    if (contentsByPath.has(target)) throw new Error(`EEXIST: ${target}`);
    await FileSystem.writeFile(target, await FileSystem.readFile(source));
  },
  async mv(source: string, target: string) {
    await FileSystem.writeFile(target, await FileSystem.readFile(source));
    contentsByPath.delete(toPath(source));
  },
  async stat(path: string) {
    return {size: Buffer.byteLength(await FileSystem.readFile(path))};
  },
  async mkdir(path: string) {
    if (directories.has(path)) throw new Error(`EEXIST: ${path}`);
    for (let directory = path; directory !== '/'; directory = dirname(directory)) directories.add(directory);
  },
  async ls(directory: string) {
    return [...directories, ...listFilePaths()]
      .filter(path => dirname(path) === directory)
      .map(path => basename(path));
  },
  async unlink(rootPath: string) {
    const paths = [...directories, ...listFilePaths()].filter(path => `${path}/`.startsWith(`${rootPath}/`));
    if (paths.length === 0) throw new Error(`ENOENT: ${rootPath}`);
    for (const path of paths) {
      directories.delete(path);
      contentsByPath.delete(path);
    }
  },
};
