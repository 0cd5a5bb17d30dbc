import { DownloadButton } from '@/components/download-button';
import { useApi } from '@/hooks/use-api';
import { saveDownload } from '@/lib/download';
import { reportApi } from '@/shared/api/reports';
import type { DateRange } from '@/shared/calendar';
import { withEmployer } from '@/shared/employer-wording';
import { t } from '@/shared/translate';

/** Days on both sides of a transfer make a record for each employer. */
export function RecordDownloads(dates: DateRange) {
  const employers = useApi(reportApi.myEmployers, dates).data ?? [];
  const save = (employerId?: string) =>
    saveDownload(reportApi.downloadMine, { report: 'time_records', ...dates, employerId });
  if (employers.length < 2) return <DownloadButton label={t('Download PDF')} save={() => save()} />;
  return employers.map(({ employerId, employerName }) => (
    <DownloadButton key={employerId} label={withEmployer(t('PDF'), employerName)} save={() => save(employerId)} />
  ));
}
