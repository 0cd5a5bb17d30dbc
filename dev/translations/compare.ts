const valueNamesIn = (sentence: string) =>
  [...new Set([...sentence.matchAll(/\{\{(\w*)/g)].map(([, name]) => name))].sort().join();

const formatsIn = (sentence: string) => [...sentence.matchAll(/\{\{\w+, *([^}]*)\}\}/g)].map(([, name]) => name!);

/** What a language's file lacks, what it has that the source no longer says, and where its values differ from the English. */
export function compareWithSource(
  english: Set<string>,
  { sentences, formats = {} }: { sentences: Record<string, string>; formats?: object },
) {
  const isMismatched = ([key, sentence]: [string, string]) =>
    sentence &&
    (valueNamesIn(key) !== valueNamesIn(sentence) || formatsIn(sentence).some((name) => !(name in formats)));
  return {
    missing: [...english].filter((key) => !sentences[key]),
    stale: Object.keys(sentences).filter((key) => !english.has(key)),
    mismatched: Object.entries(sentences)
      .filter(isMismatched)
      .map(([key]) => key),
  };
}
