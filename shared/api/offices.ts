import { z } from 'zod';
import { ANY_STAFF } from '@/shared/access';
import { oneOf, optional, text, wholeNumber } from '@/shared/contract/fields';
import { recordApi, storedRecord } from '@/shared/contract/records';
import { route } from '@/shared/contract/route';

export const WAGE_REGIONS = {
  NCR: 'Metro Manila (NCR)',
  CAR: 'Cordillera (CAR)',
  I: 'Ilocos (I)',
  II: 'Cagayan Valley (II)',
  III: 'Central Luzon (III)',
  'IV-A': 'Calabarzon (IV-A)',
  'IV-B': 'Mimaropa (IV-B)',
  V: 'Bicol (V)',
  VI: 'Western Visayas (VI)',
  VII: 'Central Visayas (VII)',
  VIII: 'Eastern Visayas (VIII)',
  IX: 'Zamboanga Peninsula (IX)',
  X: 'Northern Mindanao (X)',
  XI: 'Davao (XI)',
  XII: 'Soccsksargen (XII)',
  XIII: 'Caraga (XIII)',
  BARMM: 'Bangsamoro (BARMM)',
};
export type WageRegion = keyof typeof WAGE_REGIONS;

export const WAGE_TIERS = { highest: 'Highest tier', lowest: 'Lowest tier' };
export type WageTier = keyof typeof WAGE_TIERS;

export const place = { lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) };

export const officeFields = z.object({
  name: text(),
  ...place,
  radiusM: wholeNumber(20, 1000),
  wageRegion: oneOf(WAGE_REGIONS).default('NCR'),
  /** Empty until HR says. It matters only under a wage order that has tiers. */
  wageTier: optional(oneOf(WAGE_TIERS)),
  /** Has no default: a browser's location is easy to fake, so HR must decide. */
  allowsBrowser: z.boolean('Choose whether browsers may punch here.'),
});

/** The client is whom the work there is done for. Phones and kiosks are not told. */
const withClient = officeFields.extend({ client: optional(text()) });
const office = withClient.extend(storedRecord);
/** Its coordinates are only for those who change offices or see places. */
const officeAsRead = office.partial({ lat: true, lng: true });

const officeRecords = recordApi({
  path: '/admin/offices',
  noun: 'office',
  permission: 'settings',
  toRead: ANY_STAFF,
  about: 'company',
  fields: withClient.extend({
    /** The client's name was wrong, so posted costs take the new one too. Otherwise they stay with the old client. */
    correctsClient: z.boolean().default(false),
  }),
  kept: ['wageTier', 'client'],
  row: office,
  listed: officeAsRead,
});

export const officeApi = { ...officeRecords, get: route({ ...officeRecords.get, output: officeAsRead }) };
