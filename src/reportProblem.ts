/** The one place where a fault is logged. People see translated text, never the error itself. */
export function reportProblem(doing: string, error: unknown): void {
  console.warn(`Problem while ${doing}:`, error);
}
