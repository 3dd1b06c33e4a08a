import { readdirSync, readFileSync } from 'node:fs';
import {
  createSourceFile,
  forEachChild,
  isImportDeclaration,
  isJsxText,
  isStringLiteral,
  isTemplateLiteralToken,
  ScriptTarget,
} from 'typescript';
import { STATEMENTS } from '@/constants/wording/safety';

const BANNED = {
  'sober or safe': /\bsober|\b(un)?safe(ly|r|st)?\b/i,
  'permission to drive': /\b(ok|okay|fine|fit|good|able|can|may) (to )?drive|under the limit/i,
  'an allowance':
    /drinks? (left|remaining)|you can (have|drink)|have another|go ahead|enjoy|cheers/i,
  'praise or rewards': /streak|reward|congrat|well done|great|good job|!/i,
  'a countdown to zero': /(until|to|reach) zero/i,
  'a legal limit': /(?<!not a )legal limit|driving limit/i,
  'a higher maximum': /(try|choose|set|pick) a higher/i,
};

function wordsIn(path) {
  const words = [];
  const visit = (node) => {
    if (isImportDeclaration(node)) return;
    if (isStringLiteral(node) || isTemplateLiteralToken(node) || isJsxText(node))
      words.push(node.text);
    forEachChild(node, visit);
  };
  visit(createSourceFile(path, readFileSync(path, 'utf8'), ScriptTarget.Latest));
  return words;
}

const ALL_WORDS = ['app', 'components', 'constants', 'hooks', 'lib'].flatMap((folder) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => /\.tsx?$/.test(name))
    .flatMap((name) => wordsIn(`${folder}/${name}`)),
);

test('the scan sees plain strings and templates', () => {
  expect(ALL_WORDS).toEqual(expect.arrayContaining(['Fits now', 'Wait until ']));
});

test.each(Object.entries(BANNED))('no text in the app has %s', (_, pattern) => {
  expect(ALL_WORDS.filter((text) => pattern.test(text))).toEqual([]);
});

test.each([
  'approximate',
  'only from what you enter',
  'does not measure',
  'may be wrong',
  'Not a medical device',
  'diagnose, treat, cure or prevent',
  'driving, medical or legal decisions',
  'does not encourage drinking or underage drinking',
  'local alcohol laws and age limits',
])('the statements say "%s", and nothing else repeats it', (phrase) => {
  expect(JSON.stringify(STATEMENTS)).toContain(phrase);
  expect(ALL_WORDS.filter((text) => text.includes(phrase))).toHaveLength(1);
});
