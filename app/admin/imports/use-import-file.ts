import { useAction, useApi } from '@/hooks/use-api';
import { useScreenParams } from '@/hooks/use-screen-params';
import { call } from '@/lib/api';
import { pickDocuments, type PickedDocument } from '@/lib/device/documents';
import { toUpload } from '@/lib/device/uploads';
import { showError } from '@/lib/notices';
import type { SentMatch, SentMend } from '@/shared/api/import-mends';
import {
  choicesAsJson,
  IMPORT_LIMITS,
  importApi,
  type ImportChoices,
  importChoices,
  type ImportKind,
  largestMbOf,
} from '@/shared/api/imports';

async function uploadAll(kind: ImportKind, documents: PickedDocument[], replaces?: string) {
  if (documents.length > IMPORT_LIMITS.logFiles) throw new Error(`Choose at most ${IMPORT_LIMITS.logFiles} files.`);
  const ids: string[] = [];
  for (const { uri, name, size = 0 } of documents) {
    if (size > largestMbOf(kind) * 1024 * 1024) throw new Error(`The file is larger than ${largestMbOf(kind)} MB.`);
    const file = await toUpload(uri, 'upload', 'application/octet-stream');
    const { id } = await call(importApi.upload, { kind, fileName: name, ...(replaces && { replaces }) }, file).catch(
      (error: Error) => {
        throw documents.length > 1 ? new Error(`${name}: ${error.message}`) : error;
      },
    );
    ids.push(id);
  }
  return ids;
}

/** The uploaded file and HR's choices about it. Both stand in the address, so they outlast a reload. */
export function useImportFile(kind: ImportKind, initial: Partial<ImportChoices> = {}) {
  const [{ file: fileId, choices: written }, setParams] = useScreenParams();
  const chosen = choicesAsJson.safeParse(written ?? JSON.stringify(initial)).data ?? importChoices.parse({});
  const choices = { ...chosen, attended: true };
  const withChanges = (changes: Partial<ImportChoices>) =>
    JSON.stringify(
      Object.fromEntries(Object.entries({ ...choices, ...changes }).filter(([, value]) => value !== null)),
    );

  const reading = { id: fileId ?? '', choices: withChanges({}) };
  const preview = useApi(importApi.preview, reading, { enabled: Boolean(fileId), keepPrevious: true });

  const upload = useAction(
    async (documents: PickedDocument[]) => {
      const [id, ...moreFiles] = await uploadAll(kind, documents, fileId);
      // The server erases it soon in any case.
      for (const old of fileId ? [fileId, ...choices.moreFiles] : [])
        void call(importApi.discard, { id: old }).catch(() => {});
      // Answers about a whole file hold for its corrected copy. Those about rows don't, since rows may have moved.
      const { fileName, decisions } = preview.data ?? {};
      const aboutWhole = Object.entries(choices.answers).filter(([key]) =>
        decisions?.rows.some((each) => each.key === key && each.row === null),
      );
      // A terminal gives each new log the same name.
      const isCopy = fileId && kind !== 'punches' && documents[0]?.name === fileName;
      const kept = isCopy ? { answers: Object.fromEntries(aboutWhole) } : { dateOrders: {}, answers: {} };
      setParams({ file: id, choices: withChanges({ columns: [], moreFiles, ...kept }) });
    },
    { onError() {} },
  );
  const mend = useAction((rows: SentMend[]) => call(importApi.mend, { id: reading.id, rows }));
  const match = useAction((matches: SentMatch[]) =>
    call(importApi.match, { id: reading.id, matches, layoutKeys: preview.data?.layout?.keys }),
  );

  return {
    kind,
    fileId,
    choices,
    reading,
    upload,
    preview,
    mend: mend.run,
    match: match.run,
    isChecking: preview.isFetching || mend.busy || match.busy,
    choose: (changes: Partial<ImportChoices>) => setParams({ choices: withChanges(changes) }),
    pick: () =>
      pickDocuments({ multiple: kind === 'punches' }).then(
        (documents) => (documents.length ? upload.run(documents) : undefined),
        showError,
      ),
    close: () => setParams({ file: undefined }),
  };
}

export type ImportFile = ReturnType<typeof useImportFile>;
