export interface MemoryFile {
  bytes: Buffer;
  flushedBytes: Buffer;
  modifiedAt: number;
}

export interface MemoryDirectory {
  entries: Map<string, MemoryNode>;
  flushedEntries: Map<string, MemoryNode>;
}

export type MemoryNode = MemoryFile | MemoryDirectory;

/** Returns an integer from 0 up to, but not including, `limit`. */
export type GetRandomInteger = (limit: number) => number;

export const isDirectory = (node: MemoryNode): node is MemoryDirectory => 'entries' in node;

export function createDirectoryNode(): MemoryDirectory {
  return { entries: new Map(), flushedEntries: new Map() };
}

export function createFileNode(bytes: Buffer, modifiedAt: number): MemoryFile {
  return { bytes, flushedBytes: Buffer.alloc(0), modifiedAt };
}

export function findNode(root: MemoryDirectory, path: string): MemoryNode | undefined {
  const names = path === '' ? [] : path.split('/');
  return names.reduce<MemoryNode | undefined>(
    (node, name) => (node && isDirectory(node) ? node.entries.get(name) : undefined),
    root,
  );
}

export function flushNode(node: MemoryNode): void {
  if (isDirectory(node)) node.flushedEntries = new Map(node.entries);
  else node.flushedBytes = node.bytes;
}

/** Every file by path. The `flushed` view is what the worst power loss would leave. */
export function readFiles(directory: MemoryDirectory, view: 'current' | 'flushed', prefix = '') {
  const files = new Map<string, Buffer>();
  for (const [name, node] of view === 'flushed' ? directory.flushedEntries : directory.entries) {
    if (isDirectory(node)) {
      readFiles(node, view, `${prefix}${name}/`).forEach((bytes, path) => files.set(path, bytes));
    } else {
      files.set(prefix + name, view === 'flushed' ? node.flushedBytes : node.bytes);
    }
  }
  return files;
}

/**
 * Each unflushed directory entry is kept or lost on its own, so a renamed file may end up under both
 * names or neither. Unflushed data is kept, lost, torn, or replaced by zeros of the same length.
 */
export function losePower(node: MemoryNode, getRandomInteger: GetRandomInteger): void {
  if (isDirectory(node)) {
    for (const name of new Set([...node.entries.keys(), ...node.flushedEntries.keys()])) {
      const child = (getRandomInteger(2) === 0 ? node.flushedEntries : node.entries).get(name);
      if (!child) {
        node.entries.delete(name);
        continue;
      }
      node.entries.set(name, child);
      losePower(child, getRandomInteger);
    }
  } else {
    const tail = node.bytes.subarray(node.flushedBytes.length);
    const tornTail = tail.subarray(0, getRandomInteger(tail.length + 1));
    const outcomes = [tail, Buffer.alloc(0), tornTail, Buffer.alloc(tail.length)];
    node.bytes = Buffer.concat([node.flushedBytes, outcomes[getRandomInteger(outcomes.length)]]);
  }
  flushNode(node);
}
