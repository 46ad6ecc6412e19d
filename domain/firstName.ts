/** These are no name without the word that follows, as in عبد الله and Abdul Rahman. */
const FIRST_NAME = /^(?:(?:عبد|أبو|ابو|أم|abd|abdul|abdel|abu|umm)\s+(?:[ae]l\s+)?)?\S+/i;

export function firstNameOf(displayName: string): string {
  return FIRST_NAME.exec(displayName)?.[0] ?? displayName;
}
