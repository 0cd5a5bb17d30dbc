import { uploadFile } from '@/dev/company/files';
import { importApi } from '@/shared/api/imports';
import { followJob } from '@/shared/contract/follow-job';

export const previewOf = async (hr, kind, contents, choices = {}) =>
  hr(importApi.preview, { id: await uploadFile(hr, kind, contents), choices: JSON.stringify(choices) });

export const problemsOf = async (...file) =>
  (await previewOf(...file)).problems.rows.map(({ row, column, message }) => `${row} ${column}: ${message}`);

/** An upload, with what HR can do to it in the preview. */
export async function reviewOf(hr, kind, contents, { replaces = undefined, ...first } = {}) {
  const file = new Blob([Buffer.from(contents)]);
  const { id } = await hr(importApi.upload, { kind, fileName: 'file.csv', ...(replaces && { replaces }) }, file);
  const choices = { attended: true, answers: {}, ...first };
  const look = () => hr(importApi.preview, { id, choices: JSON.stringify(choices) });
  return {
    id,
    choices,
    look,
    problems: async () => (await look()).problems.rows.map(({ row, column, value }) => `${row} ${column}: ${value}`),
    async match(written, value) {
      const { matches, layout } = await look();
      const column = layout.columns.find(({ header }) => header === written);
      const { topic = 'column', key, likely } = matches.rows.find((match) => match.written === written) ?? column;
      const match = { topic, key, value: value === undefined ? likely : value };
      await hr(importApi.match, { id, matches: [match], layoutKeys: layout.keys });
    },
    async mend(row, text) {
      const { problems, rows } = await look();
      const rowKey = rows.find((each) => each.row === row).key;
      const cell = problems.rows.find((each) => each.row === row)?.cell;
      await hr(importApi.mend, {
        id,
        rows: [text === undefined ? { rowKey, leftOut: true } : { rowKey, cells: { [cell]: text } }],
      });
    },
    save: async () => followJob(hr, await hr(importApi.save, { id, choices })),
  };
}
