// Builds both release bundles and compiles them to Hermes bytecode. It needs no mobile SDK.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

import {workDirectory} from '../server/LocalServer';
import {runScript} from './runScript';

const outputDirectory = path.join(workDirectory, 'bundles');
const compilerDirectory = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const compilerPath = `node_modules/hermes-compiler/hermesc/${compilerDirectory}/hermesc`;

function buildBundle(platform: string): void {
  const outputPath = path.join(outputDirectory, platform);
  execFileSync(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${outputPath}.js`,
      `--sourcemap-output=${outputPath}.map`,
      `--assets-dest=${outputPath}`,
    ],
    {
      env: {API_URL: 'https://hornero.example.com', ...process.env},
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  checkSources(`${outputPath}.map`);

  execFileSync(compilerPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${outputPath}.hbc`,
    `${outputPath}.js`,
  ]);
  const megabytes = statSync(`${outputPath}.hbc`).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(1)} MB of Hermes bytecode`);
}

function checkSources(sourceMapPath: string): void {
  const {sources}: {sources: string[]} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const forbidden = sources.filter(source => /^(dev|test)\//.test(path.relative('.', source)));
  if (forbidden.length > 0) {
    throw new Error(`The release bundle contains ${forbidden.join(', ')}`);
  }
}

runScript(() => {
  mkdirSync(outputDirectory, {recursive: true});
  buildBundle('android');
  buildBundle('ios');
});
