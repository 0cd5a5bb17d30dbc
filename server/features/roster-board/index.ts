import type { Feature } from '@/server/http/handler';
import { costHandler } from './cost';
import { draftingHandlers } from './drafting';
import { headcountHandler } from './headcount';
import { needHandlers } from './needs';
import { printHandler } from './print';
import { publishHandlers } from './publish';
import { dueHandler, reviewHandler } from './review';
import { sheetHandlers } from './sheets';
import { boardWeekHandler } from './week';

export const rosterBoard: Feature = {
  handlers: [
    boardWeekHandler,
    headcountHandler,
    costHandler,
    printHandler,
    reviewHandler,
    dueHandler,
    ...draftingHandlers,
    ...publishHandlers,
    ...needHandlers,
    ...sheetHandlers,
  ],
};
