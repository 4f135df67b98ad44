// Errors in a spreadsheet that its author can correct. Messages name the value and the fix.

/** The whole file is unusable. */
export class TableError extends Error {}

/** One cell is unusable; other rows are unaffected. */
export class CellError extends Error {}
