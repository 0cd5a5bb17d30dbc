import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';

export function DeclinedPhotos({ reason, children }: { reason: string; children?: ReactNode }) {
  return (
    <Banner tone="warning" title="HR asks for new photos" message={reason}>
      {children}
    </Banner>
  );
}
