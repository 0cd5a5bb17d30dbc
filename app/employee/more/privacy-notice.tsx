import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { privacyApi } from '@/shared/api/privacy';
import { privacySections } from '@/shared/privacy-notice';
import { t } from '@/shared/translate';

export function PrivacyNoticeScreen() {
  const { navigate } = useNavigation();
  const query = useApi(privacyApi.notice, {});
  return (
    <Screen back eyebrow={t('Privacy')} title={t('Privacy notice')}>
      <QueryView query={query}>
        {({ company }) => (
          <>
            {Object.entries(privacySections(company)).map(([title, paragraphs]) => (
              <Card key={title} title={title} style={{ gap: 8 }}>
                {paragraphs.map((paragraph) => (
                  <Text key={paragraph}>{paragraph}</Text>
                ))}
              </Card>
            ))}
            <Button kind="secondary" label={t('Download or delete my data')} onPress={() => navigate('MyData')} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
