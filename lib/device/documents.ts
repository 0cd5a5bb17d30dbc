import { getDocumentAsync } from 'expo-document-picker';

/** Any type may be chosen, since phones know none for `.dat` and disagree about CSV's. */
export const pickDocument = async () => (await getDocumentAsync({ base64: false })).assets?.[0];

export type PickedDocument = NonNullable<Awaited<ReturnType<typeof pickDocument>>>;
