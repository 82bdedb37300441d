import {spawnSync} from 'node:child_process';

/** Returns CHROMIUM_PATH, or the path of a Chromium browser on PATH. */
export function findChromium() {
  const {stdout} = spawnSync('which', ['chromium', 'chromium-browser', 'google-chrome'], {
    encoding: 'utf8',
  });
  const executablePath = process.env.CHROMIUM_PATH ?? stdout.split('\n')[0];
  if (!executablePath) {
    throw new Error(
      'Chromium is required for the browser tests: put it on PATH or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}
