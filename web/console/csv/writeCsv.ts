// Writes a table that Excel opens with its Arabic intact, and in which no cell runs as a formula.
import Papa from 'papaparse';

export type Cell = string | number | null;

/** Without it Excel reads the file in the computer's own code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Where lists are separated by semicolons, Excel also starts a cell in the middle of ours. */
const FORMULA_START = /(^|[;\t\r\n])(?=[\s"]*[=+\-@＝＋－＠])/g;

function asPlainText(cell: Cell): Cell {
  return typeof cell === 'string' ? cell.replace(FORMULA_START, "$1'") : cell;
}

export function writeCsv(rows: Cell[][]): string {
  return BYTE_ORDER_MARK + Papa.unparse(rows.map((cells) => cells.map(asPlainText)));
}
