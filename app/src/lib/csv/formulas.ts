/** Includes text that already looks escaped, so that `unescapeFormula` can restore every text exactly. */
export const FORMULA_PATTERN = /^'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

/** Removes the apostrophe that keeps a spreadsheet from running the cell as a formula. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
