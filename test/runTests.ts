import {execFileSync} from 'node:child_process';

import {runScript} from '../dev/scripts/runScript';
import {buildServer, LocalServer} from '../dev/server/LocalServer';
import {findChromium} from './browser/chromium';

/** Stops at a missing prerequisite before any suite starts. */
function checkPrerequisites(): void {
  findChromium();
  buildServer();
  // Deleting a database that does not exist only connects to PostgreSQL and Redis.
  LocalServer.deleteData('hornero_connection_check');
}

runScript(() => {
  checkPrerequisites();
  execFileSync('make', ['-C', 'server', 'test'], {stdio: 'inherit'});
  execFileSync('jest', {stdio: 'inherit'});
  execFileSync('playwright', ['test'], {stdio: 'inherit'});
});
