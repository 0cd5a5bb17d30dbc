import { DownloadButton } from '@/components/download-button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { useApi } from '@/hooks/use-api';
import { saveDownload } from '@/lib/download';
import { reportApi } from '@/shared/api/reports';
import { withEmployer } from '@/shared/employer-wording';

export function TaxFormsCard() {
  const forms = useApi(reportApi.myTaxForms, {}).data;
  if (!forms?.length) return null;
  return (
    <Card title="Tax forms" subtitle="Your year’s pay and tax, for a new employer, a loan or a visa.">
      <Row wrap gap={8}>
        {forms.map(({ year, employerId, employerName }) => (
          <DownloadButton
            key={`${year} ${employerId}`}
            label={withEmployer(`BIR 2316 for ${year}`, employerName)}
            save={() => saveDownload(reportApi.downloadMine, { report: 'bir_2316', year, employerId })}
          />
        ))}
      </Row>
    </Card>
  );
}
