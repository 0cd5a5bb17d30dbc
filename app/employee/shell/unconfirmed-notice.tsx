import { Banner } from '@/components/ui/banner';
import { Text } from '@/components/ui/text';
import { useLastSeen } from '@/lib/last-seen';

/** Says what stays closed, and who opens it, when a colleague helped someone sign in. */
export function UnconfirmedNotice() {
  const { unconfirmed, awaitsOwner, hasLeft } = useLastSeen('person') ?? {};
  if (!unconfirmed)
    return (
      awaitsOwner && (
        <Banner
          title="The admin area isn’t open to you yet"
          message="A colleague entered your e-mail address. Ask an owner to confirm that it is yours."
        />
      )
    );
  return (
    <Banner
      title={awaitsOwner ? 'Your pay and the admin area are closed for now' : 'Your pay is hidden for now'}
      message={`A colleague helped you sign in, so ${awaitsOwner ? 'an owner' : 'payroll'} must confirm that it is you.${hasLeft ? '' : ' You can clock in and file requests as usual.'} If they ask, read them this reference:`}
    >
      <Text variant="figure">{unconfirmed.reference}</Text>
    </Banner>
  );
}
