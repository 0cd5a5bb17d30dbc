import escapeHtml from 'escape-html';
import { readCompany } from '@/server/features/company/settings';
import { handle } from '@/server/http/handler';
import { privacyApi } from '@/shared/api/privacy';
import { type Language, languageTagged } from '@/shared/languages';
import { type DataHolder, privacySections } from '@/shared/privacy-notice';
import { inLanguage, t } from '@/shared/translate';

const section = ([title, paragraphs]: [string, string[]]) =>
  [`<h2>${escapeHtml(title)}</h2>`, ...paragraphs.map((text) => `<p>${escapeHtml(text)}</p>`)].join('\n');

/** It needs no script, since the app stores' checks may run none. */
const noticePage = (company: DataHolder, language: Language) => `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${t('Privacy notice')} · Tapat</title>
<style>
main { max-width: 42rem; margin: 0 auto; padding: 0.5rem 1rem 2rem; font: 1rem/1.55 system-ui, sans-serif; }
h1 { line-height: 1.2; }
h2 { margin: 2rem 0 0; font-size: 1.15rem; }
</style>
</head>
<body>
<main>
<h1>${t('Tapat privacy notice')}</h1>
${language === 'en' ? '' : `<p>${t('Translated from English by an AI model. If something is unclear, ask HR.')}</p>`}
${Object.entries(privacySections(company)).map(section).join('\n')}
<p><a href="/">${t('Open Tapat')}</a></p>
</main>
</body>
</html>
`;

export const publicNoticeHandler = handle(privacyApi.publicNotice, async ({ db, input }) => {
  const company = await readCompany(db);
  const language = languageTagged(input.language) ?? 'en';
  return { type: 'text/html', body: Buffer.from(inLanguage(language, () => noticePage(company, language))) };
});
