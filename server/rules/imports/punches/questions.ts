import type { Findings } from '@/server/rules/imports/findings';
import { asking } from '@/server/rules/imports/asking';
import type { ImportChoices } from '@/shared/api/imports';
import type { PunchType } from '@/shared/api/punches';

export const CLOCKS = { '12': 'By each person’s shift', '24': 'As a 24-hour clock' };

export const askAboutClock = (choices: ImportChoices, findings: Findings, usual?: keyof typeof CLOCKS) =>
  asking({ choices, findings }).ask({
    topic: 'clock',
    message:
      'These times have no AM or PM. By the shift, 8:00 and 5:00 are a day’s work, or a night’s for someone on nights.',
    options: CLOCKS,
    usual,
  });

export const askAboutDoor = (
  choices: ImportChoices,
  findings: Findings,
  { name, position, usual }: { name: string; position: number; usual: PunchType | 'both' },
) =>
  asking({ choices, findings }).ask({
    topic: 'door',
    key: `door-${position}`,
    message: `What are the taps in ${name}?`,
    options: { in: 'Entries', out: 'Exits', both: 'Both' },
    usual,
  });
