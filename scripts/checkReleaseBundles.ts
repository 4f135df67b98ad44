// Exports the iOS and Android release bundles and checks their format, size and contents.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 9_000_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

/** Two copies of one Tamagui package split its React contexts, which crashes a sheet on a phone only. */
function findDuplicatedTamaguiPackages(sources: string[]): string[] {
  const directories = new Set(
    sources.flatMap((source) => /^.*node_modules\/@tamagui\/[^/]+/.exec(source) ?? []),
  );
  const names = [...directories].map((directory) => path.basename(directory));
  return names.filter((name, index) => names.indexOf(name) !== index);
}

function checkBundle(outputDirectory: string, platform: string): void {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const bundleFile = path.join(
    directory,
    readdirSync(directory).find((name) => name.endsWith('.hbc')) ?? 'missing.hbc',
  );
  const bundle = readFileSync(bundleFile);
  const { sources } = JSON.parse(readFileSync(`${bundleFile}.map`, 'utf8')) as { sources: string[] };
  const ownSources = sources.filter((source) => !source.includes('node_modules'));

  assert.equal(
    bundle.toString('hex', 0, 8),
    HERMES_MAGIC_NUMBER,
    `${platform}: the bundle is not Hermes bytecode`,
  );
  assert.ok(
    bundle.length <= MAX_BUNDLE_BYTES,
    `${platform}: ${bundle.length} bytes exceeds ${MAX_BUNDLE_BYTES}`,
  );
  assert.ok(ownSources.includes('/App.tsx'), `${platform}: the source map does not list /App.tsx`);
  assert.deepEqual(
    ownSources.filter((source) => /^\/(dev|e2e|bench|server)\//.test(source)),
    [],
    `${platform}: the bundle holds development code`,
  );
  assert.deepEqual(
    findDuplicatedTamaguiPackages(sources),
    [],
    `${platform}: duplicated Tamagui packages; run npm dedupe`,
  );
  console.log(`${platform}: ${(bundle.length / 1e6).toFixed(2)} MB, ${sources.length} modules`);
}

const outputDirectory = mkdtempSync(path.join(os.tmpdir(), 'lanyard-export-'));
try {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformOptions, '--source-maps', '--output-dir', outputDirectory],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
