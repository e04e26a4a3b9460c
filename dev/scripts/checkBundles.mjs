// Checks the output of `npm run build`: the Android size limit, and that no bundle contains development code.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { REPOSITORY_DIRECTORY } from './servers.mjs';

const MAX_ANDROID_BYTES = 7_800_000;
const APP_OUTPUT_DIRECTORY = join(REPOSITORY_DIRECTORY, 'apps/mobile/dist');
const CONSOLE_OUTPUT_DIRECTORY = join(REPOSITORY_DIRECTORY, 'apps/console/dist');

const readJson = (...pathSegments) => JSON.parse(readFileSync(join(...pathSegments), 'utf8'));

function measureAndroidBundle() {
  const { bundle, assets } = readJson(APP_OUTPUT_DIRECTORY, 'metadata.json').fileMetadata.android;
  const paths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  return [...paths].reduce((byteCount, path) => byteCount + statSync(join(APP_OUTPUT_DIRECTORY, path)).size, 0);
}

function findDevelopmentCode() {
  const logins = Object.values(readJson(REPOSITORY_DIRECTORY, 'dev/logins.json'));
  const markers = [
    'SERVER_URLS',
    'fakesUrl',
    'ChoiceDialog',
    ...logins.flatMap(({ email, password }) => [email, password]),
  ];
  return [APP_OUTPUT_DIRECTORY, CONSOLE_OUTPUT_DIRECTORY]
    .flatMap((directory) => readdirSync(directory, { recursive: true }).map((path) => join(directory, path)))
    .filter((path) => statSync(path).isFile())
    .flatMap((path) => {
      const content = readFileSync(path);
      return markers.filter((marker) => content.includes(marker)).map((marker) => `${path} contains "${marker}"`);
    });
}

const androidBytes = measureAndroidBundle();
console.log(`Android bytecode and assets: ${androidBytes} bytes; the limit is ${MAX_ANDROID_BYTES}.`);
const findings = findDevelopmentCode();
findings.forEach((finding) => console.error(finding));
process.exitCode = androidBytes > MAX_ANDROID_BYTES || findings.length > 0 ? 1 : 0;
