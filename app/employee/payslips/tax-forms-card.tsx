import { DownloadButton } from '@/components/download-button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { useApi } from '@/hooks/use-api';
import { saveDownload } from '@/lib/download';
import { reportApi } from '@/shared/api/reports';
import { withEmployer } from '@/shared/employer-wording';
import { t } from '@/shared/translate';

export function TaxFormsCard() {
  const forms = useApi(reportApi.myTaxForms, {}).data;
  if (!forms?.length) return null;
  return (
    <Card title={t('Tax forms')} subtitle={t('Your year’s pay and tax, for a new employer, a loan or a visa.')}>
      <Row wrap gap={8}>
        {forms.map(({ year, employerId, employerName }) => (
          <DownloadButton
            key={`${year} ${employerId}`}
            label={withEmployer(t('BIR 2316 for {{year}}', { year }), employerName)}
            save={() => saveDownload(reportApi.downloadMine, { report: 'bir_2316', year, employerId })}
          />
        ))}
      </Row>
    </Card>
  );
}
