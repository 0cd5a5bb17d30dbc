import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { privacyApi, WHAT_IS_ERASED, WHAT_THE_LAW_KEEPS } from '@/shared/api/privacy';
import type { Received } from '@/shared/contract/route';
import { countOf } from '@/shared/format';

const sectionsFor = ({ name, address, phone, selfieRetentionDays }: Received<typeof privacyApi.notice>['company']) => ({
  'Who holds your data': [
    `${name ?? 'Your employer'} keeps it on its own server, to record your time, pay you and report to the government.`,
    `Bring any question to HR${address ? ` at ${address}` : ''}${phone ? `, or call ${phone}` : ''}.`,
  ],
  'What is collected': [
    'Your personal, employment and pay details, your requests, and the devices that you sign in on.',
    'A selfie and your location at each punch. Your location is sent at no other time.',
    'Reference photos, with your consent, and face data worked out from them and from your last three clear selfies.',
  ],
  'Automatic checks': [
    'A punch is rejected if it is outside your office’s zone, or if its selfie doesn’t match your reference photos. You can ask HR to review it, or to enter your time without a selfie.',
  ],
  'Who sees it': [
    'HR administrators see all of it. Your approvers see your requests, attendance and leave balance, and never your pay or government numbers.',
    'The BIR, SSS, PhilHealth, Pag-IBIG and the company’s bank get what payroll needs.',
  ],
  'How long it is kept': [
    `A punch’s selfie, its face data and its location are erased after ${countOf(selfieRetentionDays, 'day')}. A fingerprint of the selfie stays, so that it can’t be used again. Your reference photos stay until HR removes them or erases your data.`,
    WHAT_THE_LAW_KEEPS,
  ],
  'Your rights': [
    `Under the Data Privacy Act you can get a copy of your data, have it corrected, object to its use, and ask for your ${WHAT_IS_ERASED} to be erased. You can also complain to the National Privacy Commission.`,
  ],
});

export function PrivacyNoticeScreen() {
  const { navigate } = useNavigation();
  const query = useApi(privacyApi.notice, {});
  return (
    <Screen back eyebrow="Privacy" title="Privacy notice">
      <QueryView query={query}>
        {({ company }) => (
          <>
            {Object.entries(sectionsFor(company)).map(([title, paragraphs]) => (
              <Card key={title} title={title} style={{ gap: 8 }}>
                {paragraphs.map((paragraph) => (
                  <Text key={paragraph}>{paragraph}</Text>
                ))}
              </Card>
            ))}
            <Button kind="secondary" label="Download or delete my data" onPress={() => navigate('MyData')} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
