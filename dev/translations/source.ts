import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

const FOLDERS = ['app', 'components', 'hooks', 'lib', 'shared', 'server'];

/** Which arguments of each function in shared/translate.ts are English. */
const ENGLISH_ARGUMENTS = new Map([
  ['t', [0]],
  ['translatable', [0]],
  ['plural', [1, 2]],
]);

function stringsIn(node: ts.Node | undefined): string[] {
  if (!node) return [];
  if (ts.isStringLiteralLike(node)) return [node.text];
  if (ts.isConditionalExpression(node)) return [node.whenTrue, node.whenFalse].flatMap(stringsIn);
  if (ts.isArrayLiteralExpression(node)) return node.elements.flatMap(stringsIn);
  if (ts.isObjectLiteralExpression(node)) return node.properties.flatMap(stringsIn);
  if (ts.isPropertyAssignment(node)) return stringsIn(node.initializer);
  if (ts.isTemplateExpression(node))
    throw new Error(`${node.getSourceFile().fileName}: write the values of ${node.getText()} as {{name}}.`);
  return [];
}

export function sentencesIn(file: string, source: string): string[] {
  const sentences: string[] = [];
  function visit(node: ts.Node) {
    if (ts.isCallExpression(node) && ts.isIdentifier(node.expression))
      for (const index of ENGLISH_ARGUMENTS.get(node.expression.text) ?? [])
        sentences.push(...stringsIn(node.arguments[index]));
    node.forEachChild(visit);
  }
  visit(ts.createSourceFile(file, source, ts.ScriptTarget.Latest, true));
  return sentences;
}

/** All the English that a language's file must translate, in the order of the source. */
export function findSentences(): Set<string> {
  const files = FOLDERS.flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((file) => path.join(folder, file)),
  );
  return new Set(
    files
      .filter((file) => /\.tsx?$/.test(file))
      .sort()
      .flatMap((file) => {
        const source = readFileSync(file, 'utf8');
        return source.includes("/translate'") ? sentencesIn(file, source) : [];
      }),
  );
}
