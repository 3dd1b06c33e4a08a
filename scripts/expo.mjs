// The Expo CLI with telemetry, downloads and account look-ups off, on any shell.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
const args = process.argv.slice(2);
// Expo Go needs the QR code, which headless hides, and on an iPhone the login, which offline drops.
const selfContained = args.includes('--go')
  ? {}
  : { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' };
const env = { EXPO_NO_TELEMETRY: '1', ...selfContained, ...process.env };

const { status } = spawnSync(process.execPath, [cli, ...args], { env, stdio: 'inherit' });
process.exit(status ?? 1);
