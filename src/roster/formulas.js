// A spreadsheet runs a cell that starts like a formula, unless an apostrophe comes first.
// A cell that already starts with apostrophes before such a sign gets one more, so that taking one off is exact.
export const STARTS_LIKE_FORMULA = /^'*[=+\-@＝＋－＠\t\r]/;

export const unescapeFormula = (cell) => (cell[0] === "'" && STARTS_LIKE_FORMULA.test(cell) ? cell.slice(1) : cell);
