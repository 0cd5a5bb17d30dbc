import { z } from 'zod';
import {
  appointAdministrator,
  issueCodeFromCommandLine,
  resetAuthenticatorFromCommandLine,
} from '@/server/features/accounts/operator';
import { closeReviewAccount, openReviewAccount, REVIEWER } from '@/server/features/accounts/reviewers';
import { CODE_LIFETIME_MIN } from '@/shared/api/auth';
import { parseOrRefuse } from '@/shared/contract/api-error';
import { email, text } from '@/shared/contract/fields';
import { formatInstant } from '@/shared/format';
import { type Command, withDatabase } from './command';

const person = z.object({ email, firstName: text(60).default('HR'), lastName: text(60).default('Administrator') });

export const createAdmin: Command = {
  usage: 'EMAIL [FIRST_NAME LAST_NAME]',
  summary: 'Makes an administrator, or makes one of the employee with this address.',
  async run([address, firstName, lastName]) {
    const admin = parseOrRefuse(person, { email: address, firstName, lastName });
    await withDatabase((context) => appointAdministrator(context, admin));
    return `${admin.email} is an administrator, and can sign in now.`;
  },
};

export const signInCode: Command = {
  usage: 'EMAIL',
  summary: `Prints a sign-in code that lasts ${CODE_LIFETIME_MIN} minutes, for when mail is down.`,
  run: ([address = '']) => withDatabase((context) => issueCodeFromCommandLine(context, address)),
};

export const resetAuthenticator: Command = {
  usage: 'EMAIL',
  summary: 'Removes the authenticator app of someone who has lost it and its recovery codes.',
  async run([address = '']) {
    await withDatabase((context) => resetAuthenticatorFromCommandLine(context, address));
    return `${address} is signed out of the admin area, and can sign in with a mailed code and set up a new app.`;
  },
};

const REVIEW_DAYS = { usual: 14, most: 90 };

export const reviewAccount: Command = {
  usage: '[DAYS]',
  summary: `Prints a reusable sign-in for an app store’s reviewers, which lasts ${REVIEW_DAYS.usual} days and ends any earlier one.`,
  async run([typed]) {
    const days = Number(typed ?? REVIEW_DAYS.usual);
    if (!Number.isInteger(days) || days < 1 || days > REVIEW_DAYS.most)
      throw new Error(`DAYS is a whole number from 1 to ${REVIEW_DAYS.most}.`);
    const { code, expiresAt } = await withDatabase((context) => openReviewAccount(context, days));
    return `E-mail: ${REVIEWER.email}\nCode:   ${code}\nIt works until ${formatInstant(expiresAt)}, Manila time.`;
  },
};

export const endReviewAccount: Command = {
  usage: '',
  summary: 'Ends the reviewers’ sign-in now.',
  async run() {
    await withDatabase(closeReviewAccount);
    return 'The review account is closed.';
  },
};
