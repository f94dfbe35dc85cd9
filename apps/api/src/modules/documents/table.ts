interface Values {
  text: string;
  /** ISO 8601; shown on the company's clock. */
  moment: string;
  /** YYYY-MM-DD. */
  day: string;
  number: number;
  money: number;
  /** From 0 to 1. */
  percent: number;
}

export type CellKind = keyof Values;

/** One description of a column serves the printed page and the workbook. */
export type Column<Row> = {
  [Kind in CellKind]: {
    header: string;
    kind: Kind;
    value(row: Row): Values[Kind] | null | undefined;
    /** In characters, where the kind's usual width will not do. */
    width?: number;
  };
}[CellKind];

export interface Table<Row> {
  title: string;
  columns: Column<Row>[];
  rows: Row[];
}

export const column = <Row, Kind extends CellKind>(
  kind: Kind,
  header: string,
  value: (row: Row) => Values[Kind] | null | undefined,
  width?: number,
) => ({ kind, header, value, width }) as Column<Row>;

/** Checks the columns against the rows, then lets tables of different rows share a list. */
export const table = <Row>(
  title: string,
  rows: Row[],
  columns: Column<NoInfer<Row>>[],
): Table<unknown> => ({
  title,
  rows,
  columns,
});
