import { expect, it } from 'vitest';
import fs from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

const root = path.join(__dirname, '../../..');
const HANGUL = /[가-힣]/;

const sources = ['src', 'core', 'server'].flatMap((folder) =>
  fs
    .readdirSync(path.join(root, folder), { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file) && !file.includes('__tests__'))
    .map((file) => path.join(folder, file)),
);

/** Every `{en, ko}` in a file, and every word written straight into a screen. */
function wordsIn(file, text) {
  const found = { pairs: [] as any[], bare: [] as string[] };
  const visit = (node) => {
    if (ts.isObjectLiteralExpression(node)) {
      const [en, ko] = ['en', 'ko'].map((name) =>
        node.properties.find((property) => property.name?.getText() === name),
      );
      if (en || ko)
        found.pairs.push({ file, en: en?.initializer ?? en, ko: ko?.initializer ?? ko });
    }
    const isSpoken =
      ts.isJsxAttribute(node) &&
      /label$|^(title|placeholder|hint|body|text)$/i.test(node.name.getText()) &&
      node.initializer &&
      ts.isStringLiteral(node.initializer);
    // Capitals alone are marks, such as OVR, which both languages share.
    if (
      (ts.isJsxText(node) || isSpoken) &&
      /[a-z]{3}|[가-힣]/.test((node.initializer ?? node).text)
    )
      found.bare.push(`${file}: ${node.getText().trim()}`);
    ts.forEachChild(node, visit);
  };
  visit(ts.createSourceFile(file, text, ts.ScriptTarget.Latest, true));
  return found;
}

function isUntranslated({ en, ko }) {
  if (!en || !ko) return true;
  if (!ts.isStringLiteral(en) || !ts.isStringLiteral(ko)) return false;
  return !en.text || !ko.text || (/[a-z]{3} [a-z]{2}/.test(en.text) && !HANGUL.test(ko.text));
}

const words = sources.map((file) => wordsIn(file, fs.readFileSync(path.join(root, file), 'utf8')));

it('every string is there in English and in Korean', () => {
  const pairs = words.flatMap((found) => found.pairs);
  expect(pairs.length).toBeGreaterThan(500);
  expect(
    pairs.filter(isUntranslated).map(({ file, en, ko }) => `${file}: ${(en ?? ko).getText()}`),
  ).toEqual([]);
});

it('no screen shows words that are in one language only', () => {
  expect(words.flatMap((found) => found.bare)).toEqual([]);
});
