import { Socket } from 'node:net';

/**
 * Sends the writes of one tick in one system call. pg writes each statement separately, and a write that wakes up
 * PostgreSQL costs this process as much CPU time as the rest of the statement. A TLS connection bypasses this method.
 */
export class BatchingSocket extends Socket {
  #isBatching = false;

  write(...parameters) {
    if (!this.#isBatching) {
      this.#isBatching = true;
      this.cork();
      process.nextTick(() => {
        this.#isBatching = false;
        this.uncork();
      });
    }
    return super.write(...parameters);
  }
}
