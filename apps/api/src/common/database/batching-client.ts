import { Client, type ClientConfig } from 'pg';

const LONGEST_HOLD_MS = 20;

/**
 * Sends the queries that are made together, as by `Promise.all`, in one packet and without waiting
 * for each other's answers. A round trip costs the server more than a small query does.
 * They need not arrive in the order written, so a lock or a write is still awaited first.
 */
export class BatchingClient extends Client {
  constructor(config?: ClientConfig) {
    super({ ...config, pipeline: true });
    this.query = new Proxy(this.query, {
      apply: (query, _, args) => {
        this.connection.stream.cork();
        process.nextTick(this.flush);
        return Reflect.apply(query, this, args);
      },
    });
  }

  /** For a statement that nobody waits on: on a busy server it travels with the next batch. */
  queryLater(text: string) {
    this.connection.stream.cork();
    const timer = setTimeout(this.flush, LONGEST_HOLD_MS);
    return super.query(text).finally(() => clearTimeout(timer));
  }

  private readonly flush = () => {
    const { stream } = this.connection;
    while (stream.writableCorked) stream.uncork();
  };
}
