import { driverErrorOf } from '@/server/db/errors';
import { ApiError } from '@/shared/contract/api-error';
import { createAdmin, endReviewAccount, resetAuthenticator, reviewAccount, signInCode } from './account-commands';
import type { Command } from './command';
import { rotateKey, verify } from './data-commands';
import { ruleDifferences } from './rule-differences';
import { checkFile } from './file-commands';

const commands: Record<string, Command> = {
  'create-admin': createAdmin,
  'sign-in-code': signInCode,
  'reset-authenticator': resetAuthenticator,
  'review-account': reviewAccount,
  'close-review-account': endReviewAccount,
  'check-file': checkFile,
  verify,
  'rule-differences': ruleDifferences,
  'rotate-key': rotateKey,
};

const mostArgumentsOf = ({ usage }: Command) => usage.split(' ').filter(Boolean).length;

async function main([name = '', ...args]: string[]) {
  const command = Object.hasOwn(commands, name) ? commands[name] : undefined;
  if (!command || args.length > mostArgumentsOf(command)) {
    const lines = Object.entries(commands).map(([each, { usage, summary }]) => `  ${each} ${usage}\n      ${summary}`);
    throw new Error(`Usage: npm run -s cli -- COMMAND\n${lines.join('\n')}`);
  }
  console.log(await command.run(args));
}

function inWords(error: Error) {
  // A failed query's message quotes its values, and leaves out the cause.
  const refusal = driverErrorOf(error);
  if (refusal) return `The database could not do this (${refusal.code}).`;
  if (!(error instanceof ApiError && error.fields)) return error.message;
  return Object.entries(error.fields)
    .map(([field, message]) => `${field}: ${message}`)
    .join('\n');
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(inWords(error));
  process.exitCode = 1;
});
