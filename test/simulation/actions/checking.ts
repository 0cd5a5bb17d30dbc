import { makerCheckerApi } from '@/shared/api/maker-checker';
import { changePerson } from '@/test/support/maker-checker';
import { duringPayroll } from './paydays';

const STRANGERS_ACCOUNT = '999999999';

export const checking = {
  checkerRequired: {
    perYear: 6,
    ofCompany: true,
    happen({ company, date, enter }) {
      if (company.checkedFrom) return;
      company.checkedFrom = date;
      enter(0, ({ hr }) => hr(makerCheckerApi.set, { required: true }));
      return 'The owner turns on maker and checker.';
    },
  },

  accountRedirected: duringPayroll(0.4, ({ company, person, onPayday }) => {
    if (!company.checkedFrom || person.paidInCash) return;
    onPayday('posted', ({ colleague, id }) => changePerson(colleague, { id }, { bankAccount: STRANGERS_ACCOUNT }));
    onPayday('paid', async ({ hr, id, record, run, tapat }) => {
      await changePerson(hr, { id }, { bankAccount: record.tin });
      tapat.runsToPay.add(run);
    });
    return `After this cutoff is posted, someone swaps ${person.name}’s bank account. HR notices once the files are sent.`;
  }),
};
