import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { t } from '@/shared/translate';

export function DeclinedPhotos({ reason, children }: { reason: string; children?: ReactNode }) {
  return (
    <Banner tone="warning" title={t('HR asks for new photos')} message={reason}>
      {children}
    </Banner>
  );
}
