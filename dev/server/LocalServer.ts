import {type ChildProcess, execFileSync, spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {rmSync} from 'node:fs';
import {type AddressInfo, createServer} from 'node:net';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';

/** Build output and local data. Scripts and tests run from the repository root. */
export const workDirectory = path.resolve('.dev');
export const sampleDirectory = path.join(workDirectory, 'samples');
export const binaryPath = path.join(workDirectory, 'hornero-dev');

/** Where `npm run dev` keeps and serves its data. */
export const DEV_DATABASE_NAME = 'hornero_dev';
export const DEV_API_PORT = 8080;

export function getFileDirectory(databaseName: string): string {
  return path.join(workDirectory, 'files', databaseName);
}

const prerequisites = {
  go: 'Go',
  cc: 'A C compiler',
  make: 'make',
  pdftotext: 'Poppler (poppler-utils)',
};

/** Compiles the server's dev entry point and writes the sample files. */
export function buildServer(): void {
  for (const [program, name] of Object.entries(prerequisites)) {
    if (spawnSync('which', [program]).status !== 0) {
      throw new Error(`${name} is required, but ${program} is not on PATH.`);
    }
  }
  console.log('Compiling the server. The first time takes a few minutes.');
  execFileSync('make', ['--silent', 'deps'], {cwd: 'server', stdio: 'inherit'});
  execFileSync('go', ['build', '-buildvcs=false', '-o', binaryPath, './dev'], {
    cwd: 'server',
    stdio: 'inherit',
  });
  execFileSync(binaryPath, ['write-samples', sampleDirectory]);
}

export async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const {port} = listener.address() as AddressInfo;
  listener.close();
  return port;
}

/** A dev server on its own database. */
export class LocalServer {
  private process?: ChildProcess;

  constructor(readonly environment: Record<string, string>) {}

  /** Creates and migrates the database. isNew is false when it already existed. */
  static prepare(databaseName: string, port: number): {server: LocalServer; isNew: boolean} {
    const {isNew, environment} = JSON.parse(
      new LocalServer({}).runCommand('create-database', databaseName),
    );
    const server = new LocalServer({
      ...environment,
      HTTP_ADDRESS: `127.0.0.1:${port}`,
      SECRET_KEY: 'development-only-secret-key-0123456789',
      FILE_DIRECTORY: getFileDirectory(databaseName),
      LOG_LEVEL: 'warn',
    });
    server.runCommand('migrate');
    return {server, isNew};
  }

  static deleteData(databaseName: string): void {
    new LocalServer({}).runCommand('drop-database', databaseName);
    rmSync(getFileDirectory(databaseName), {recursive: true, force: true});
  }

  get url(): string {
    return `http://${this.environment.HTTP_ADDRESS}`;
  }

  /** Runs a subcommand and returns its output. */
  runCommand(...args: string[]): string {
    const result = spawnSync(binaryPath, args, {
      env: {...process.env, ...this.environment},
      encoding: 'utf8',
    });
    if (result.status !== 0) {
      throw new Error(result.stderr.trim().replace(/\s*\n\s*/g, ' '));
    }
    return result.stdout;
  }

  async start(): Promise<void> {
    this.process = spawn(binaryPath, ['serve'], {
      env: {...process.env, ...this.environment},
      stdio: 'inherit',
    });
    while (!(await fetch(`${this.url}/readyz`).catch(() => null))?.ok) {
      const exitStatus = this.process.exitCode ?? this.process.signalCode;
      if (exitStatus !== null) {
        throw new Error(`The server exited with status ${exitStatus}.`);
      }
      await sleep(50);
    }
  }

  async stop(): Promise<void> {
    if (this.process?.kill()) {
      await once(this.process, 'exit');
    }
  }
}
