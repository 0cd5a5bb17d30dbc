import { openingFirstRow, pressing, type Stop } from '@/dev/tour/stop';
import { addDays } from '@/shared/calendar';

const SUSPENSIONS = '/hr/holidays?tab=suspensions';

const SHEET = 'Name,Mon,Tue,Wed,Thu,Fri,Sat,Sun\r\nBoyet,8-5,8-5,C,C,VL,,OFF\r\n';

const readingASheet: Stop['act'] = async (page) => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressing('Choose a file')(page)]);
  await chooser.setFiles({ name: 'Kitchen.csv', mimeType: 'text/csv', buffer: Buffer.from(SHEET) });
  await page.getByText('What the cells mean').waitFor();
};

export const stops: Stop[] = [
  { name: 'hr-shift-flexible', as: 'hr', path: '/hr/shifts', act: openingFirstRow(/^Flexible hours$/) },
  { name: 'hr-roster-next-week', as: 'hr', path: ({ today }) => `/hr/roster?week=${addDays(today, 7)}` },
  {
    name: 'hr-roster-day',
    as: 'hr',
    path: '/hr/roster',
    act: (page) =>
      page
        .getByRole('button', { name: /, Wed, / })
        .first()
        .press('Enter'),
  },
  { name: 'hr-roster-publish', as: 'hr', path: ({ today }) => `/hr/roster/publish?week=${addDays(today, 7)}` },
  { name: 'hr-roster-import', as: 'hr', path: '/hr/roster/import', act: readingASheet },
  { name: 'hr-roster-needs', as: 'hr', path: ({ people }) => `/hr/roster/needs?officeId=${people[0]!.office.id}` },
  { name: 'hr-suspensions', as: 'hr', path: SUSPENSIONS },
  { name: 'hr-suspension', as: 'hr', path: SUSPENSIONS, act: openingFirstRow(/^Scheduled power cut$/) },
];
