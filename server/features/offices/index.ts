import { matching } from '@/server/db/paging';
import { employeeOffices } from '@/server/db/schema/employees';
import { holidays } from '@/server/db/schema/holidays';
import { offices } from '@/server/db/schema/offices';
import { punches } from '@/server/db/schema/punches';
import type { Feature } from '@/server/http/handler';
import { recordHandlers } from '@/server/http/record-handlers';
import { officeApi } from '@/shared/api/offices';
import { conflict } from '@/shared/contract/api-error';
import { countOf } from '@/shared/format';

export const officesFeature: Feature = {
  handlers: recordHandlers(officeApi, {
    table: offices,
    noun: 'office',
    nameOf: (office) => office.name,
    where: ({ search }) => [matching(search, [offices.name])],
    usualOrder: [offices.name],
    sortable: { name: offices.name, radiusM: offices.radiusM, wageRegion: offices.wageRegion },
    unique: { offices_name: ['name', 'Another office has this name.'] },
    usedBy: [
      [employeeOffices.officeId, 'employee'],
      [punches.officeId, 'punch', 'punches'],
    ],
    async beforeRemove({ db }, { id, name }) {
      const local = await db.$count(holidays, matching(id, [holidays.officeIds]));
      if (local) throw conflict('in_use', `${name} is used by ${countOf(local, 'local holiday')}.`);
    },
  }),
};
