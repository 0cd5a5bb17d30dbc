import { useNavigation } from '@react-navigation/native';
import { ActionCard } from '@/components/ui/card';
import { Grid } from '@/components/ui/layout';

export function QuickActions() {
  const { navigate } = useNavigation();
  return (
    <Grid columnWidth={135}>
      <ActionCard
        icon="person-add"
        color="rose"
        label="Hire someone"
        detail="Start their record"
        onPress={() => navigate('EmployeeForm')}
      />
      <ActionCard
        icon="document-text"
        color="blue"
        label="File a request"
        detail="For an employee"
        onPress={() => navigate('AdminFileRequest')}
      />
      <ActionCard
        icon="calendar-number"
        color="violet"
        label="Plan the week"
        detail="Who works when"
        onPress={() => navigate('Roster')}
      />
      <ActionCard
        icon="megaphone"
        color="gold"
        label="Tell everyone"
        detail="Post a notice"
        onPress={() => navigate('AdminAnnouncement')}
      />
      <ActionCard
        icon="thunderstorm"
        color="green"
        label="Suspend work"
        detail="For a typhoon"
        onPress={() => navigate('Suspension')}
      />
    </Grid>
  );
}
