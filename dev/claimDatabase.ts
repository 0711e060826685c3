import { noop } from 'es-toolkit';

/** Long enough for a page that is being reloaded to let go. */
const PATIENCE_MS = 2000;

let isClaimed = false;

/**
 * Rejects while another tab has the database. expo-sqlite's worker would find that out too,
 * but it never recovers from it, so Try again could not work.
 */
export async function claimDatabase(): Promise<void> {
  if (isClaimed) return;
  await new Promise<void>((resolve, reject) => {
    navigator.locks
      .request('database', { signal: AbortSignal.timeout(PATIENCE_MS) }, () => {
        resolve();
        // Held for as long as the page lives.
        return new Promise(noop);
      })
      .catch(reject);
  });
  isClaimed = true;
}
