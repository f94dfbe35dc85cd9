/** A square matrix, row by row: `matrix[from * size + to]`. */
export type Matrix = Float64Array;
