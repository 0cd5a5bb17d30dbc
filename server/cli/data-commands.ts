import { rotateDataKey } from '@/server/db/key-rotation';
import { countOf } from '@/shared/format';
import { type Command, withDatabase } from './command';
import { verifyBooks } from './verify';

export const verify: Command = {
  usage: '',
  summary: 'Checks that payslips, loan ledgers and leave ledgers agree.',
  run: () => withDatabase(verifyBooks),
};

export const rotateKey: Command = {
  usage: '',
  summary: 'Encrypts everything under the first key of DATA_KEY=NEW,OLD.',
  async run() {
    const count = await withDatabase(({ db }) => rotateDataKey(db));
    return `Encrypted ${countOf(count, 'value')} again. DATA_KEY now needs only its first key. Keep the old one as long as the backups made under it.`;
  },
};
