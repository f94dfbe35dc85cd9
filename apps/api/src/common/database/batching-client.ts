import { Client, type ClientConfig } from 'pg';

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
        const { stream } = this.connection;
        stream.cork();
        process.nextTick(() => stream.uncork());
        return Reflect.apply(query, this, args);
      },
    });
  }
}
