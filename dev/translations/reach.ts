import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

const parsed = new Map<string, ts.SourceFile>();

export function parse(file: string) {
  if (!parsed.has(file))
    parsed.set(file, ts.createSourceFile(file, readFileSync(file, 'utf8'), ts.ScriptTarget.Latest, true));
  return parsed.get(file)!;
}

/** Undefined for a package. */
function fileImportedBy({ moduleSpecifier, parent }: ts.ImportDeclaration) {
  const { text } = moduleSpecifier as ts.StringLiteral;
  const stem = text.startsWith('@/') ? text.slice(2) : path.join(parent.getSourceFile().fileName, '..', text);
  return [`${stem}.ts`, `${stem}/index.ts`].find((file) => /^(@\/|\.)/.test(text) && existsSync(file));
}

/** The function, class or constant that a name stands for at the top of a file, there or where it is imported from. */
export function declarationOf(name: string, file: ts.SourceFile): ts.Node | undefined {
  for (const statement of file.statements) {
    if ((ts.isFunctionDeclaration(statement) && statement.body) || ts.isClassDeclaration(statement)) {
      if (statement.name?.text === name) return statement;
    } else if (ts.isVariableStatement(statement)) {
      const found = statement.declarationList.declarations.find((each) => (each.name as ts.Identifier).text === name);
      if (found) return found.initializer;
    } else if (ts.isImportDeclaration(statement)) {
      const bindings = statement.importClause?.namedBindings;
      const found =
        bindings && ts.isNamedImports(bindings) && bindings.elements.find((each) => each.name.text === name);
      const from = found && fileImportedBy(statement);
      if (from) return declarationOf((found.propertyName ?? found.name).text, parse(from));
    }
  }
  return undefined;
}

/** Of `table.entry`, only that entry is used. */
function partUsed(declaration: ts.Node, { parent }: ts.Identifier) {
  if (!ts.isObjectLiteralExpression(declaration) || !ts.isPropertyAccessExpression(parent)) return declaration;
  return declaration.properties.find(({ name }) => name?.getText() === parent.name.text) ?? declaration;
}

const namesAProperty = (name: ts.Identifier) =>
  !ts.isShorthandPropertyAssignment(name.parent) && (name.parent as ts.NamedDeclaration).name === name;

/** Visits some code and all that it names, in any file. `visit` returns false to leave out what is inside a node. */
export function walkFrom(roots: ts.Node[], visit: (node: ts.Node) => boolean) {
  const reached = new Set(roots);
  function walk(node: ts.Node) {
    if (ts.isTypeNode(node) || !visit(node)) return;
    if (ts.isIdentifier(node) && !namesAProperty(node)) {
      const declaration = declarationOf(node.text, node.getSourceFile());
      if (declaration) reached.add(partUsed(declaration, node));
    }
    node.forEachChild(walk);
  }
  for (const node of reached) walk(node);
}
