/** Thrown by a cell parser. The message tells the content editor how to correct the cell. */
export class CellError extends Error {}
