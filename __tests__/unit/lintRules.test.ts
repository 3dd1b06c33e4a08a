import { spawnSync } from 'node:child_process';

// ESLint loads its config with import(), which Jest's sandbox lacks, so it runs as a process.
function brokenRules(path, code) {
  const args = [
    'node_modules/eslint/bin/eslint.js',
    '--stdin',
    '--stdin-filename',
    path,
    '--format',
    'json',
  ];
  const { stdout } = spawnSync(process.execPath, args, { input: code, encoding: 'utf8' });
  return JSON.parse(stdout)[0].messages.map(({ ruleId }) => ruleId);
}

test.each([
  [
    'an upward import',
    'lib/estimate/types.ts',
    "export { gramsOf } from '@/lib/night/alcohol';",
    'import/no-restricted-paths',
  ],
  [
    'the store in a primitive',
    'components/ui/Card.tsx',
    "export { useActions } from '@/hooks/useAppState';",
    'import/no-restricted-paths',
  ],
  [
    'React in pure code',
    'lib/night/plan.ts',
    "export { useState } from 'react';",
    'no-restricted-imports',
  ],
  [
    'the clock in pure code',
    'lib/night/plan.ts',
    'export const now = Date.now();',
    'no-restricted-syntax',
  ],
  ['local time from Date', 'app/root.tsx', 'void new Date(0).getHours();', 'no-restricted-syntax'],
  ['the network', 'app/root.tsx', "void globalThis.fetch('/');", 'no-restricted-syntax'],
  ['logging', 'hooks/useTick.ts', 'console.log(1);', 'no-console'],
])('the linter stops %s', (_, path, code, rule) => {
  expect(brokenRules(path, code)).toEqual([rule]);
});
