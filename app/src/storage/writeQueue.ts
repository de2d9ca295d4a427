/** A `value` of `null` removes the key. */
export type Write = { key: string; value: string | null };

export type WriteQueue = {
  enqueue(write: Write): void;
  /** Applies the pending writes. Resolves to `false` if one fails. */
  flushWrites(): Promise<boolean>;
  findPendingWrite(key: string): Write | undefined;
};

/**
 * Applies writes one at a time, in order. A failed write stays at the head and blocks those behind
 * it until the next `enqueue` or `flushWrites`, so storage always holds a prefix of the changes.
 */
export function createWriteQueue(
  applyWrite: (write: Write) => Promise<void>,
  onFlushEnd: (hasFailed: boolean) => void,
): WriteQueue {
  const pendingWrites: Write[] = [];
  let activeFlush: Promise<boolean> | null = null;

  async function applyPendingWrites(): Promise<boolean> {
    let hasFailed = false;
    try {
      while (pendingWrites[0]) {
        await applyWrite(pendingWrites[0]);
        pendingWrites.shift();
      }
    } catch {
      hasFailed = true;
    }
    activeFlush = null;
    onFlushEnd(hasFailed);
    return !hasFailed;
  }

  async function flushWrites(): Promise<boolean> {
    if (pendingWrites.length === 0) return true;
    activeFlush ??= applyPendingWrites();
    return activeFlush;
  }

  return {
    flushWrites,
    enqueue(write) {
      // The head may be in progress. Behind it, a newer value supersedes an adjacent older one.
      if (pendingWrites.length > 1 && pendingWrites.at(-1)?.key === write.key) pendingWrites.pop();
      pendingWrites.push(write);
      void flushWrites();
    },
    findPendingWrite: (key) => pendingWrites.filter((write) => write.key === key).at(-1),
  };
}
