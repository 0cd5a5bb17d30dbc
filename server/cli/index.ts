import { ApiError } from '@/shared/contract/api-error';
import { createAdmin, signInCode } from './account-commands';
import type { Command } from './command';
import { dataCommands } from './data-commands';
import { fileCommands } from './file-commands';

const commands: Record<string, Command> = {
  'create-admin': createAdmin,
  'sign-in-code': signInCode,
  ...fileCommands,
  ...dataCommands,
};

async function main([name = '', ...args]: string[]) {
  const command = Object.hasOwn(commands, name) ? commands[name] : undefined;
  if (!command) {
    const lines = Object.entries(commands).map(([each, { usage, summary }]) => `  ${each} ${usage}\n      ${summary}`);
    throw new Error(`Usage: npm run -s cli -- COMMAND\n${lines.join('\n')}`);
  }
  console.log(await command.run(args));
}

main(process.argv.slice(2)).catch((error: Error) => {
  const fields = error instanceof ApiError && error.fields;
  console.error(
    fields
      ? Object.entries(fields)
          .map(([field, message]) => `${field}: ${message}`)
          .join('\n')
      : error.message,
  );
  process.exitCode = 1;
});
