/** Exports the production app for Android and iOS, and fails if a bundle contains a module from dev/. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'] as const;
// Metro writes each source as an absolute path whose root is the project directory.
const DEV_SOURCE_PREFIX = '/dev/';
const ENTRY_SOURCE = '/index.ts';

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string; assets: { path: string }[] }>;
}

function readOutputJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as Content;
}

function formatTotalSize(relativePaths: string[]): string {
  const byteCount = relativePaths.reduce((sum, file) => sum + statSync(path.join(OUTPUT_DIRECTORY, file)).size, 0);
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
// The Hermes compiler has no build for Linux on Arm.
const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
execFileSync(
  'npx',
  ['expo', 'export', ...platformArguments, ...bytecodeArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);

const { fileMetadata } = readOutputJson<ExportMetadata>('metadata.json');
for (const platform of PLATFORMS) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map lacks ${ENTRY_SOURCE}, so its paths have an unexpected format`);
  }
  const devSources = sources.filter((source) => source.startsWith(DEV_SOURCE_PREFIX));
  if (devSources.length > 0) throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);

  const assetPaths = [...new Set(assets.map((asset) => asset.path))];
  console.log(
    `${platform}: ${formatTotalSize([bundle, ...assetPaths])} ` +
      `(bundle ${formatTotalSize([bundle])}, assets ${formatTotalSize(assetPaths)}); no module from dev/`,
  );
}
