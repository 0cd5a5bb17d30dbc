import { useState } from 'react';
import type { RecordScreenProps } from '@/app/admin/record-screen';
import { TextField } from '@/components/form/typed-fields';
import { PagedTable } from '@/components/records/paged-table';
import { RecordForm } from '@/components/records/record-form';
import { Card } from '@/components/ui/card';
import { Chips } from '@/components/ui/chips';
import { Text } from '@/components/ui/text';
import { announcementApi } from '@/shared/api/announcements';
import type { Received } from '@/shared/contract/route';
import { formatInstant } from '@/shared/format';
import { AudienceFields, useUsualAudience } from './audience-fields';

function Readers({
  announcement: { id, readCount, audience },
}: {
  announcement: Received<typeof announcementApi.get>;
}) {
  const [read, setRead] = useState(true);
  const groups = [
    { value: true, label: `Read (${readCount})` },
    { value: false, label: `Not yet (${audience - readCount})` },
  ];
  return (
    <>
      <Text variant="heading">Who has read it</Text>
      <PagedTable
        route={announcementApi.readers}
        label="people"
        filters={{ id, read }}
        toolbar={<Chips label="Show" options={groups} chosen={read} onPress={setRead} />}
        empty={{ icon: 'mail-open', title: read ? 'Nobody has read it yet' : 'Everyone has read it' }}
        columns={[
          { title: 'Name', cell: ({ name }) => name },
          { title: 'Department', cell: ({ department }) => department },
          { title: 'Read', cell: ({ readAt }) => (readAt ? formatInstant(readAt) : 'Not yet') },
        ]}
      />
    </>
  );
}

export function AdminAnnouncementScreen({ route }: RecordScreenProps) {
  const addressedTo = useUsualAudience();
  return (
    <RecordForm api={announcementApi} noun="announcement" id={route.params?.id} initial={{ addressedTo }}>
      {(form, announcement) => (
        <>
          <Card>
            <TextField control={form.control} name="title" label="Title" />
            <TextField
              control={form.control}
              name="body"
              label="Message"
              multiline
              style={{ minHeight: 180 }}
              hint={
                announcement
                  ? 'Editing it tells nobody a second time.'
                  : 'Saving publishes it, and everyone that it is for is told in the app.'
              }
            />
          </Card>
          <AudienceFields form={form} />
          {announcement && <Readers announcement={announcement} />}
        </>
      )}
    </RecordForm>
  );
}
