// The Expo CLI with telemetry and account look-ups off, on any shell.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
const args = process.argv.slice(2);
const env = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Headless stops the CLI's own downloads. It also hides the QR code, which Expo Go needs.
  EXPO_UNSTABLE_HEADLESS: args.includes('--go') ? '0' : '1',
  ...process.env,
};

const { status } = spawnSync(process.execPath, [cli, ...args], { env, stdio: 'inherit' });
process.exit(status ?? 1);
