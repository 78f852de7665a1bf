/** Exports the browser preview to dist/preview. Expo exports only from, and into, its own project root. */
import { execSync } from 'node:child_process';
import { mkdirSync, renameSync, rmSync } from 'node:fs';

execSync('npx expo export --platform web --output-dir dist', { cwd: 'dev', stdio: 'inherit' });
rmSync('dist/preview', { recursive: true, force: true });
mkdirSync('dist', { recursive: true });
renameSync('dev/dist', 'dist/preview');
