import { z } from 'zod';
import { storedFormat } from './format';

export const storedReviewMarks = storedFormat(
  'a punch’s marks',
  z.array(
    z.enum([
      'appealed',
      'impossible_travel',
      'shared_device',
      'sent_late',
      'no_head_turn',
      'unchecked',
      'visitor',
      'rejected_at_kiosk',
      'no_pin',
      'revoked_kiosk',
    ]),
  ),
);
