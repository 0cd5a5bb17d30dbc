import type { Filling } from '@/server/rules/reports/templates/filling';
import type { MEDIA_TYPES } from '@/server/services/spreadsheets/write';
import type { CellPlace } from '@/shared/cell-names';

/** A bank's own file, ready to be filled in. */
export interface OpenTemplate {
  type: keyof typeof MEDIA_TYPES;
  /** Those of the matched sheet. */
  formulas: CellPlace[];
  fill: (filling: Filling) => Promise<Uint8Array>;
}
