// Runs after `expo export --source-maps`. Exits with status 1 when a bundle is too large or holds foreign code.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 7_000_000;
const EXPORT_DIRECTORY = path.resolve(__dirname, '../../dist');

/** Source paths are relative to the repository root. Metro's virtual modules start with a null character. */
const SHIPPED_SOURCE_PATTERN = /^(\0|\/node_modules\/|\/app\/(?!test\/))/;

function readJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

const { fileMetadata } = readJson<{ fileMetadata: Record<string, { bundle: string }> }>('metadata.json');

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const { size } = statSync(path.join(EXPORT_DIRECTORY, bundle));
  console.log(`${platform}: ${size} of at most ${MAX_BUNDLE_BYTES} bytes of bytecode`);
  if (size > MAX_BUNDLE_BYTES)
    reportFailure(`${platform}: the bundle is ${size - MAX_BUNDLE_BYTES} bytes too large`);

  for (const source of readJson<{ sources: string[] }>(`${bundle}.map`).sources) {
    const sourcePath = source.replaceAll(path.sep, '/');
    if (!SHIPPED_SOURCE_PATTERN.test(sourcePath))
      reportFailure(`${platform}: the bundle must not contain ${sourcePath}`);
  }
}
