import { Banner } from '@/components/ui/banner';
import { Text } from '@/components/ui/text';
import { useLastSeen } from '@/lib/last-seen';
import { t } from '@/shared/translate';

/** Says what stays closed, and who opens it, when a colleague helped someone sign in. */
export function UnconfirmedNotice() {
  const { unconfirmed, awaitsOwner, hasLeft } = useLastSeen('person') ?? {};
  if (!unconfirmed)
    return (
      awaitsOwner && (
        <Banner
          title={t('The admin area isn’t open to you yet')}
          message={t('A colleague entered your e-mail address. Ask an owner to confirm that it is yours.')}
        />
      )
    );
  const sentences = [
    awaitsOwner
      ? t('A colleague helped you sign in, so an owner must confirm that it is you.')
      : t('A colleague helped you sign in, so payroll must confirm that it is you.'),
    !hasLeft && t('You can clock in and file requests as usual.'),
    t('If they ask, read them this reference:'),
  ];
  return (
    <Banner
      title={awaitsOwner ? t('Your pay and the admin area are closed for now') : t('Your pay is hidden for now')}
      message={sentences.filter(Boolean).join(' ')}
    >
      <Text variant="figure">{unconfirmed.reference}</Text>
    </Banner>
  );
}
