import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { Banner } from '@/components/ui/banner';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { useApi } from '@/hooks/use-api';
import { LEAVE_KINDS } from '@/shared/api/leave';
import { sssBenefitApi } from '@/shared/api/sss-benefits';
import { formatRange } from '@/shared/format';
import { CancelledBanner, NoticeBanner } from './banners';
import { ClaimCard } from './claim-card';
import { ClaimForm } from './claim-form';
import { CreditsCard } from './credits-card';
import { RepaymentsCard } from './repayments-card';

export function SssBenefitScreen({ route }: StaticScreenProps<{ requestId: string }>) {
  const query = useApi(sssBenefitApi.get, { requestId: route.params.requestId });
  const [correcting, setCorrecting] = useState(false);
  return (
    <Screen
      back
      eyebrow="SSS benefit"
      title={query.data?.employeeName ?? 'SSS benefit'}
      subtitle={query.data && `${LEAVE_KINDS[query.data.kind]} leave, ${formatRange(query.data)}`}
    >
      <QueryView query={query}>
        {(benefit) => (
          <>
            <CancelledBanner benefit={benefit} />
            <NoticeBanner benefit={benefit} />
            {benefit.claim && !correcting ? (
              <>
                <ClaimCard benefit={benefit} claim={benefit.claim} onCorrect={() => setCorrecting(true)} />
                {benefit.claim.payslipId && <RepaymentsCard benefit={benefit} />}
                {Boolean(benefit.claim.creditTotal) && <CreditsCard computation={benefit.computation} />}
              </>
            ) : benefit.changeable ? (
              <ClaimForm benefit={benefit} onClose={() => setCorrecting(false)} />
            ) : (
              <>
                <Banner
                  tone="warning"
                  title="Not confirmed yet"
                  message="The leave is unpaid until their payroll officer confirms its benefit."
                />
                <CreditsCard computation={benefit.computation} />
              </>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
