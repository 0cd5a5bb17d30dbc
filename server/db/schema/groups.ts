import { uuid, words } from '@/server/db/columns';
import { offices } from './offices';
import { payGroups } from './pay-groups';

/** Exactly one of these says whom a row is for. */
export const groupColumns = () => ({
  department: words(60),
  officeId: uuid().references(() => offices.id),
  payGroupId: uuid().references(() => payGroups.id),
});
