import { Chips } from '@/components/ui/chips';
import { Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useShownLanguage } from '@/lib/language/shown';
import { showError } from '@/lib/notices';
import { codesOf } from '@/shared/collections';
import { type Language, LANGUAGES } from '@/shared/languages';
import { loadLanguage, t } from '@/shared/translate';

const OPTIONS = codesOf(LANGUAGES).map((language) => ({ value: language, label: LANGUAGES[language].name }));

export function LanguageSwitch({ align, onChoose }: { align?: 'center'; onChoose: (language: Language) => void }) {
  const shown = useShownLanguage();
  const choose = (language: Language) =>
    loadLanguage(language).then(
      () => onChoose(language),
      () => showError(new Error(t('That language could not be loaded. Check your connection and try again.'))),
    );
  return (
    <Stack gap={8} align={align}>
      <Chips label={t('Language')} options={OPTIONS} chosen={shown} onPress={choose} />
      {shown !== 'en' && (
        <Text variant="caption" align={align}>
          {t('Translated from English by an AI model. If something is unclear, ask HR.')}
        </Text>
      )}
    </Stack>
  );
}
