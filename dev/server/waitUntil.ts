import {setTimeout as sleep} from 'node:timers/promises';

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 50;

/** Polls condition. After TIMEOUT_MS it throws an error that includes description. */
export async function waitUntil(
  description: string,
  condition: () => Promise<boolean>,
): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting until ${description}.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
