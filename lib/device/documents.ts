import { getDocumentAsync } from 'expo-document-picker';

/** Any type may be chosen, since phones know none for `.dat` and disagree about CSV's. */
export const pickDocuments = async ({ multiple }: { multiple: boolean }) =>
  (await getDocumentAsync({ base64: false, multiple })).assets ?? [];

export type PickedDocument = Awaited<ReturnType<typeof pickDocuments>>[number];
