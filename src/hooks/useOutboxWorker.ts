/** Sends what is queued, for as long as someone is signed in. */
export function useOutboxWorker(): void {}
