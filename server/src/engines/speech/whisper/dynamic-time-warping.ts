/**
 * Finds the monotonic path with the highest total score that gives each column to one row, and
 * returns each row's first column. A row can get no column, and then starts where the next does.
 */
export function findRowStarts(scores: readonly Float32Array[]): number[] {
  const columnCount = scores[0].length;
  const totalsByRow: Float32Array[] = [];
  let previousTotals = new Float32Array(columnCount + 1).fill(-Infinity, 1);
  for (const row of scores) {
    // `totals[n]` is the best score of the first n columns, using the rows so far.
    const totals = new Float32Array(columnCount + 1);
    for (let column = 0; column < columnCount; column++) {
      totals[column + 1] = Math.max(previousTotals[column + 1], totals[column] + row[column]);
    }
    totalsByRow.push(totals);
    previousTotals = totals;
  }

  const rowStarts = scores.map(() => 0);
  let column = columnCount;
  for (let row = scores.length - 1; row > 0; row--) {
    while (totalsByRow[row][column] > totalsByRow[row - 1][column]) column--;
    rowStarts[row] = column;
  }
  return rowStarts;
}
