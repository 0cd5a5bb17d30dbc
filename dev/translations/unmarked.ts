import { readdirSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';
import type { Route } from '@/shared/contract/route';
import { declarationOf, parse, walkFrom } from './reach';

/** What employees meet outside the handlers of their own routes. */
const OTHER_WAYS_IN = {
  'server/middleware/api-router.ts': 'apiRouter',
  'server/middleware/error-handler.ts': 'errorHandler',
  'server/features/employees/invitations.ts': 'invitationOf',
  'server/features/reports/payslips.ts': 'payslipsOfRun',
};

/** Code that an employee's route shares with the back office, and whose words no employee can meet. */
const ENGLISH_ONLY = [
  'server/db/',
  'server/features/law/index.ts',
  'server/features/payroll/checker/',
  'server/features/payroll/draft-changes.ts',
  'server/features/privacy/own-data.ts',
  'server/features/reports/preparers.ts',
  'server/features/reports/whole-files.ts',
  'server/http/idempotency.ts',
  'server/http/preview.ts',
  'server/http/trial-runs.ts',
  'server/rules/attendance/spread-totals.ts',
  'server/rules/statutory/premium-minimums.ts',
  'shared/api/company.ts',
  'shared/api/deductions.ts',
  'shared/api/earnings.ts',
  'shared/api/file-settings.ts',
  'shared/pay-wording/earlier-steps.ts',
];

/** Their arguments are already marked, or are for the log, or are keys and patterns. */
const CALLS_LEFT_OUT = /^(translatable|(Range|Type)?Error|oneOf|codesOf|parse|(\w+\.)?log\.\w+)$/;

const nameCalled = (node: ts.Node) =>
  ts.isCallExpression(node) || ts.isNewExpression(node) ? node.expression.getText() : '';

/** Undefined where it is not written as `someApi.name`. */
async function routeNamedBy(node: ts.Node): Promise<Route | undefined> {
  const names = node.getText().split('.');
  const file = declarationOf(names[0]!, node.getSourceFile())?.getSourceFile().fileName;
  if (!file) return undefined;
  return names.reduce((within, name) => within?.[name], await import(path.resolve(file)));
}

async function findEmployeesHandlers() {
  const all: ts.CallExpression[] = [];
  function find(node: ts.Node) {
    if (ts.isCallExpression(node) && /^handle[A-Za-z]*$/.test(nameCalled(node))) all.push(node);
    else node.forEachChild(find);
  }
  for (const file of readdirSync('server/features', { recursive: true, encoding: 'utf8' }))
    if (file.endsWith('.ts')) find(parse(path.join('server/features', file)));
  const routes = await Promise.all(all.map((call) => routeNamedBy(call.arguments[0]!)));
  return all.filter((_, index) => routes[index]?.scope !== 'admin');
}

function isMarked({ parent }: ts.Node): boolean {
  return ts.isConditionalExpression(parent) ? isMarked(parent) : ['t', 'plural'].includes(nameCalled(parent));
}

/** A sentence anywhere, any words in a file of wording, and the noun of a `notFound`. */
function isEnglish(node: ts.Node) {
  if (!ts.isStringLiteralLike(node) && !ts.isTemplateExpression(node)) return false;
  const parts = ts.isTemplateExpression(node)
    ? [node.head, ...node.templateSpans.map(({ literal }) => literal)]
    : [node];
  const text = parts.map((part) => part.text).join('0');
  if (nameCalled(node.parent) === 'notFound') return true;
  if (node.getSourceFile().fileName.includes('wording')) return /^[A-Z][a-z]|[a-z] | [a-z]/.test(text);
  return / [a-z].*[.?!]( |$)/.test(text);
}

/** The English that some code could show, and that nothing has marked for translation. */
export function unmarkedEnglishFrom(roots: ts.Node[]) {
  const found = new Set<ts.Node>();
  walkFrom(roots, (node) => {
    if (CALLS_LEFT_OUT.test(nameCalled(node))) return false;
    if (ENGLISH_ONLY.some((start) => node.getSourceFile().fileName.startsWith(start))) return false;
    // A reply's schema refuses nobody.
    if (ts.isPropertyAssignment(node) && ['summary', 'output'].includes(node.name.getText())) return false;
    if (isEnglish(node) && !isMarked(node)) found.add(node);
    return true;
  });
  return [...found].map((node) => `${node.getSourceFile().fileName}: ${node.getText()}`).sort();
}

/** The English that the server could send to an employee or a kiosk in another language. */
export async function findUnmarkedEnglish() {
  const others = Object.entries(OTHER_WAYS_IN).map(([file, name]) => declarationOf(name, parse(file))!);
  return unmarkedEnglishFrom([...(await findEmployeesHandlers()), ...others]);
}
