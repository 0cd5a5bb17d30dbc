import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ReportsScreen } from '@/app/admin/reports/reports';
import { FormScreen } from '@/components/form/form-screen';
import { FreshRead } from '@/components/form/fresh-read';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { type HeadingProps, Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useAction } from '@/hooks/use-api';
import { useApiForm } from '@/hooks/use-api-form';
import { useEmployers } from '@/hooks/use-employers';
import { call } from '@/lib/api';
import { pickDocuments, type PickedDocument } from '@/lib/device/documents';
import { toUpload } from '@/lib/device/uploads';
import { showDone, showError } from '@/lib/notices';
import { type BankTemplate, bankTemplateApi, TEMPLATE_LIMITS } from '@/shared/api/bank-templates';
import { type Bank, isBank } from '@/shared/banks';
import { REPORTS } from '@/shared/report-catalogue';
import { MatchCards } from './match-cards';

interface FormProps {
  bank: Bank;
  template: BankTemplate;
  heading: HeadingProps;
  replaceButton: ReactNode;
  refusal: ReactNode;
}

function MatchForm({ bank, template, heading, replaceButton, refusal }: FormProps) {
  const { navigate } = useNavigation();
  const { id, version, fileName, sheets, matches } = template;
  const form = useApiForm(
    bankTemplateApi.match.input,
    async (values) => {
      await call(bankTemplateApi.match, values);
      showDone('Saved');
    },
    { ...(matches ?? sheets[0]!.likelyMatches), id, version },
  );
  const remove = useAction(() => call(bankTemplateApi.remove, { id }), {
    confirm: {
      title: `Remove ${fileName}?`,
      message: matches ? 'Its matches go with it.' : 'A template that you matched before stays in use.',
      action: 'Remove',
      destructive: true,
    },
    done: 'Removed',
  });
  return (
    <FormScreen {...heading} form={form}>
      <Card
        title={fileName}
        subtitle={
          matches
            ? 'Matched. Each batch can come as this file, filled in.'
            : 'These matches go by its headings. Check them, and save.'
        }
      >
        <Row wrap gap={8}>
          {matches && (
            <Button
              size="small"
              icon="download-outline"
              label="Make the file"
              onPress={() =>
                navigate('Report', { report: bank, format: 'template', batch: undefined }, { pop: true, merge: true })
              }
            />
          )}
          {replaceButton}
          <Button kind="secondary" size="small" label="Remove" busy={remove.busy} onPress={remove.run} />
        </Row>
        {refusal}
      </Card>
      <MatchCards form={form} sheets={sheets} />
    </FormScreen>
  );
}

function TemplateOfBank({ bank, employerId }: { bank: Bank; employerId?: string }) {
  const { employers, nameOf } = useEmployers();
  const whose = { payMethod: bank, employerId };
  const heading = {
    back: true,
    eyebrow: nameOf(employerId ?? employers[0]?.id) ?? 'File settings',
    title: `${REPORTS[bank].title} template`,
  };
  const upload = useAction(
    async ({ uri, name }: PickedDocument) =>
      call(
        bankTemplateApi.upload,
        { ...whose, fileName: name },
        await toUpload(uri, 'upload', 'application/octet-stream'),
      ),
    { onError() {} },
  );
  const picking = {
    icon: 'cloud-upload-outline' as const,
    busy: upload.busy,
    onPress: () => pickDocuments({ multiple: false }).then(([document]) => document && upload.run(document), showError),
  };
  const refusal = upload.error && <Banner tone="danger" message={upload.error.message} />;
  return (
    <FreshRead route={bankTemplateApi.latest} input={whose} heading={heading}>
      {({ template }) =>
        template ? (
          <MatchForm
            key={`${template.id} ${template.version}`}
            {...{ bank, template, heading, refusal }}
            replaceButton={<Button {...picking} kind="secondary" size="small" label="Choose another" />}
          />
        ) : (
          <Screen {...heading}>
            {refusal}
            <EmptyState
              icon="document-attach"
              color="blue"
              title="Upload the bank’s blank template"
              message={`An Excel or CSV file of up to ${TEMPLATE_LIMITS.mb} MB. Match its columns once, and get the same file filled in every payday.`}
            >
              <Button {...picking} label="Choose a file" />
            </EmptyState>
          </Screen>
        )
      }
    </FreshRead>
  );
}

export function BankTemplateScreen({ route: { params } }: StaticScreenProps<{ bank: string; employerId?: string }>) {
  const { bank, employerId } = params;
  return isBank(bank) ? <TemplateOfBank key={bank} bank={bank} employerId={employerId} /> : <ReportsScreen />;
}
