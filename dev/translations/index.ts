import { LANGUAGES } from '@/shared/languages';
import { compareWithSource } from './compare';
import { findSentences } from './source';
import { findUnmarkedEnglish } from './unmarked';

const ADVICE = { missing: 'Add and translate', stale: 'Remove', mismatched: 'Give these the values of their English' };

async function main() {
  const english = findSentences();
  for (const [language, { load }] of Object.entries(LANGUAGES)) {
    if (!load) continue;
    console.log(`shared/languages/${language}.ts: ${english.size} sentences`);
    for (const [fault, keys] of Object.entries(compareWithSource(english, await load()))) {
      if (!keys.length) continue;
      console.log(`${ADVICE[fault as keyof typeof ADVICE]}:`);
      for (const key of keys) console.log(`  ${JSON.stringify(key)}: "",`);
      process.exitCode = 1;
    }
  }
  const unmarked = await findUnmarkedEnglish();
  if (!unmarked.length) return;
  console.log(['Employees can meet these, so put them in t() or translatable():', ...unmarked].join('\n  '));
  process.exitCode = 1;
}

void main();
