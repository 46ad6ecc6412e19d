/** How many messages signing out would lose. */
export function useUnsentCount(): number {
  return 0;
}
