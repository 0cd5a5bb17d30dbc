import { useState } from 'react';
import { UnconfirmedNotice } from '@/app/employee/shell/unconfirmed-notice';
import { DownloadButton } from '@/components/download-button';
import { FormDialog } from '@/components/form/form-dialog';
import { TextField } from '@/components/form/typed-fields';
import { useRouteForm } from '@/components/form/use-route-form';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useAction, useApi } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { saveDownload } from '@/lib/download';
import { useLastSeen } from '@/lib/last-seen';
import { privacyApi, WHAT_IS_ERASED, WHAT_THE_LAW_KEEPS } from '@/shared/api/privacy';
import { dateAt } from '@/shared/company-time';
import { formatDate } from '@/shared/format';
import { t } from '@/shared/translate';

function AskForDeletion({ onClose }: { onClose: () => void }) {
  const form = useRouteForm(privacyApi.askForDeletion, { done: t('Sent to HR'), onDone: onClose });
  return (
    <FormDialog title={t('Request data deletion')} form={form} submitLabel={t('Send to HR')} onClose={onClose}>
      <Text>
        {t(
          'If HR grants it, you are signed out and can’t clock in with Tapat until HR enrols you again. Download your data first if you want a copy.',
        )}
      </Text>
      <TextField control={form.control} name="reason" label={t('Reason (optional)')} multiline />
    </FormDialog>
  );
}

export function MyDataScreen() {
  const query = useApi(privacyApi.notice, {});
  const unconfirmed = useLastSeen('person')?.unconfirmed;
  const [asking, setAsking] = useState(false);
  const withdraw = useAction(() => call(privacyApi.withdraw, {}), { done: t('Request withdrawn') });
  return (
    <Screen back eyebrow={t('Privacy')} title={t('My data')}>
      <QueryView query={query}>
        {({ request }) => (
          <>
            <Card title={t('Get a copy')}>
              <Text>{t('One ZIP file with your details, punches, requests, payslips and photos.')}</Text>
              {unconfirmed ? (
                <UnconfirmedNotice />
              ) : (
                <DownloadButton label={t('Download my data')} save={() => saveDownload(privacyApi.download, {})} />
              )}
            </Card>
            <Card title={t('Have it deleted')}>
              <Text>{t('You can ask HR to erase your {{data}}.', { data: t(WHAT_IS_ERASED) })}</Text>
              <Text color="muted">{t(WHAT_THE_LAW_KEEPS)}</Text>
              {request?.status === 'declined' && (
                <Banner tone="warning" title={t('HR declined your request')} message={request.remark ?? undefined} />
              )}
              {request?.status === 'erased' && request.decidedAt && (
                <Banner
                  tone="good"
                  message={t('Your earlier request was carried out on {{date}}.', {
                    date: formatDate(dateAt(request.decidedAt)),
                  })}
                />
              )}
              {request?.status === 'pending' ? (
                <>
                  <Banner
                    title={t('Waiting for HR')}
                    message={t('You asked on {{date}}.', { date: formatDate(dateAt(request.askedAt)) })}
                  />
                  <Button
                    kind="secondary"
                    size="small"
                    label={t('Withdraw request')}
                    busy={withdraw.busy}
                    onPress={withdraw.run}
                  />
                </>
              ) : (
                <Button
                  kind="danger"
                  size="small"
                  icon="trash-outline"
                  label={t('Request data deletion')}
                  onPress={() => setAsking(true)}
                />
              )}
            </Card>
          </>
        )}
      </QueryView>
      {asking && <AskForDeletion onClose={() => setAsking(false)} />}
    </Screen>
  );
}
