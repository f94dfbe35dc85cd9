import type { Records } from '../device';

/** Raise it with any change to what is stored, and teach `read` to convert the older shape. */
const FORMAT = 1;

/** One record an entry, so that adding one costs the same however many there are. */
export class Shelf<Entry extends { id: string }> {
  constructor(
    private readonly records: Records,
    private readonly prefix: string,
  ) {}

  /** What a newer version of the app wrote is left where it is, for that version to find. */
  async read(): Promise<Entry[]> {
    const stored = await this.records.read(this.prefix);
    return stored.flatMap(([, text]) => {
      const { format, entry } = JSON.parse(text) as { format: number; entry: Entry };
      return format === FORMAT ? entry : [];
    });
  }

  write(entries: Entry[]) {
    return this.records.write(
      entries.map((entry) => [this.prefix + entry.id, JSON.stringify({ format: FORMAT, entry })]),
    );
  }

  remove(entries: readonly Entry[]) {
    return this.records.remove(entries.map(({ id }) => this.prefix + id));
  }
}
