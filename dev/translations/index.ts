import { LANGUAGES } from '@/shared/languages';
import { compareWithSource } from './compare';
import { findSentences } from './source';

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
}

void main();
