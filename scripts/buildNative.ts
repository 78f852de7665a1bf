/**
 * Exports the production Hermes bundles to dist/native, and their source maps to dist/source-maps. With source maps,
 * Hermes leaves its debug tables out of the bytecode, as it does in a store build (see docs/releasing.md).
 */
import { execSync } from 'node:child_process';
import { mkdirSync, readdirSync, renameSync } from 'node:fs';
import path from 'node:path';

execSync('npx expo export --platform ios --platform android --source-maps --output-dir dist/native', {
  stdio: 'inherit',
});
mkdirSync('dist/source-maps', { recursive: true });
for (const platform of ['ios', 'android']) {
  const directory = path.join('dist/native/_expo/static/js', platform);
  const mapName = readdirSync(directory).find((fileName) => fileName.endsWith('.map'));
  if (!mapName) throw new Error(`${directory} has no source map`);
  renameSync(path.join(directory, mapName), `dist/source-maps/${platform}.map`);
}
