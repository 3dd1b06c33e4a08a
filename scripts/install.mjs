// Runs before the other scripts, so that a fresh clone needs no separate install step.
import { execSync } from 'node:child_process';
import { existsSync, statSync } from 'node:fs';

const changedMs = (path) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;
const installedMs = changedMs('node_modules/.package-lock.json');

if (installedMs === 0 || installedMs < changedMs('package-lock.json')) {
  // A tarball from `npm pack` has no lock file.
  const command = existsSync('package-lock.json') ? 'ci' : 'install';
  execSync(`npm ${command} --include=dev --no-audit --no-fund`, { stdio: 'inherit' });
}
