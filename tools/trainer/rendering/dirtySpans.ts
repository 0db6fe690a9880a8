export type Span = [start: number, end: number];

/** The columns of each row that were drawn on, so that the rest of the image is neither read nor cleared. */
export class DirtySpans {
  private readonly spans: Span[];

  constructor(
    rowCount: number,
    private readonly columnCount: number,
  ) {
    this.spans = Array.from({ length: rowCount }, () => [columnCount, 0]);
  }

  includeSpan(row: number, start: number, end: number): void {
    const span = this.spans[row]!;
    span[0] = Math.min(span[0], start);
    span[1] = Math.max(span[1], end);
  }

  /** Visits each row that has a span, and empties it. */
  drainSpans(visitRow: (row: number, span: Span) => void): void {
    this.spans.forEach((span, row) => {
      if (span[0] < span[1]) visitRow(row, span);
      this.spans[row] = [this.columnCount, 0];
    });
  }
}
