const MAX_ITERATIONS = 40;
const TOLERANCE = 2e-5;
const DIFFERENCE_STEP = 1e-4;
const DAMPING = 1e-9;
const STEP_FACTORS = [1, 0.5, 0.2, 0.05];

function computeDotProduct(first: readonly number[], second: readonly number[]): number {
  return first.reduce((sum, value, index) => sum + value * (second[index] ?? 0), 0);
}

/** Gauss-Jordan elimination of an augmented matrix. It is positive definite, so it needs no pivoting. */
function solveLinearSystem(augmentedRows: number[][]): number[] {
  let rows = augmentedRows;
  for (let pivotIndex = 0; pivotIndex < rows.length; pivotIndex++) {
    const pivotRow = rows[pivotIndex] ?? [];
    const unitRow = pivotRow.map((value) => value / (pivotRow[pivotIndex] ?? 1));
    rows = rows.map((row, rowIndex) =>
      rowIndex === pivotIndex
        ? unitRow
        : row.map((value, column) => value - (row[pivotIndex] ?? 0) * (unitRow[column] ?? 0)),
    );
  }
  return rows.map((row) => row.at(-1) ?? 0);
}

/** Gauss-Newton iteration from zero. No variable changes by more than 1 per iteration, so scale them to suit. */
export function minimizeResiduals(variableCount: number, getResiduals: (variables: number[]) => number[]): number[] {
  let variables = new Array<number>(variableCount).fill(0);
  let residuals = getResiduals(variables);
  for (let iteration = 0; iteration < MAX_ITERATIONS && Math.hypot(...residuals) > TOLERANCE; iteration++) {
    const columns = variables.map((_unused, column) =>
      getResiduals(variables.map((value, index) => (index === column ? value + DIFFERENCE_STEP : value))).map(
        (residual, row) => (residual - (residuals[row] ?? 0)) / DIFFERENCE_STEP,
      ),
    );
    const step = solveLinearSystem(
      columns.map((column, row) => [
        ...columns.map((other, index) => computeDotProduct(column, other) + (index === row ? DAMPING : 0)),
        -computeDotProduct(column, residuals),
      ]),
    );
    const stepLimit = 1 / Math.max(1, ...step.map(Math.abs));
    const previousVariables = variables;
    for (const factor of STEP_FACTORS) {
      const candidate = previousVariables.map((value, index) => value + (step[index] ?? 0) * stepLimit * factor);
      const candidateResiduals = getResiduals(candidate);
      if (Math.hypot(...candidateResiduals) >= Math.hypot(...residuals)) continue;
      variables = candidate;
      residuals = candidateResiduals;
      break;
    }
    if (variables === previousVariables) break;
  }
  return variables;
}
