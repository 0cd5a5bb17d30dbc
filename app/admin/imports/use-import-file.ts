import { useAction, useApi } from '@/hooks/use-api';
import { useScreenParams } from '@/hooks/use-screen-params';
import { call } from '@/lib/api';
import { pickDocument, type PickedDocument } from '@/lib/device/documents';
import { toUpload } from '@/lib/device/uploads';
import { showError } from '@/lib/notices';
import {
  choicesAsJson,
  importApi,
  type ImportChoices,
  importChoices,
  type ImportKind,
  largestMbOf,
} from '@/shared/api/imports';

/** The uploaded file and HR's choices about it. Both stand in the address, so they outlast a reload. */
export function useImportFile(kind: ImportKind, initial: Partial<ImportChoices> = {}) {
  const [{ file: fileId, choices: written }, setParams] = useScreenParams();
  const choices = choicesAsJson.safeParse(written ?? JSON.stringify(initial)).data ?? importChoices.parse({});
  const withChanges = (changes: Partial<ImportChoices>) =>
    JSON.stringify(
      Object.fromEntries(Object.entries({ ...choices, ...changes }).filter(([, value]) => value !== null)),
    );

  const upload = useAction(
    async ({ uri, name, size = 0 }: PickedDocument) => {
      if (size > largestMbOf(kind) * 1024 * 1024) throw new Error(`The file is larger than ${largestMbOf(kind)} MB.`);
      const { id } = await call(
        importApi.upload,
        { kind, fileName: name },
        await toUpload(uri, 'upload', 'application/octet-stream'),
      );
      // The server erases it soon in any case.
      if (fileId) void call(importApi.discard, { id: fileId }).catch(() => {});
      // Answers about one file's columns, dates and rows don't hold for the next.
      setParams({ file: id, choices: withChanges({ sheet: null, columns: [], dateOrders: {}, answers: {} }) });
    },
    { onError() {} },
  );
  const reading = { id: fileId ?? '', choices: withChanges({}) };

  return {
    kind,
    fileId,
    choices,
    reading,
    upload,
    preview: useApi(importApi.preview, reading, { enabled: Boolean(fileId), keepPrevious: true }),
    choose: (changes: Partial<ImportChoices>) => setParams({ choices: withChanges(changes) }),
    pick: () => pickDocument().then((document) => document && upload.run(document), showError),
    close: () => setParams({ file: undefined }),
  };
}

export type ImportFile = ReturnType<typeof useImportFile>;
