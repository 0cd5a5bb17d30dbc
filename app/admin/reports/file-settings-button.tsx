import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { ListRow } from '@/components/ui/rows';
import { useAccess } from '@/hooks/use-access';
import { useEmployers } from '@/hooks/use-employers';

export function FileSettingsButton() {
  const { navigate } = useNavigation();
  const { holdsForEmployer } = useAccess();
  const employers = useEmployers();
  const options = employers.options.filter(({ value }) => holdsForEmployer('payroll', value));
  const [asking, setAsking] = useState(false);
  function open(employerId?: string) {
    setAsking(false);
    navigate('FileSettings', { employerId });
  }
  if (!options.length) return null;
  return (
    <>
      <Button
        kind="secondary"
        size="small"
        icon="settings-outline"
        label="File settings"
        onPress={() => (options.length > 1 ? setAsking(true) : open(employers.several ? options[0]!.value : undefined))}
      />
      {asking && (
        <Dialog title="Whose file settings?" onClose={() => setAsking(false)}>
          {options.map(({ value, label }) => (
            <ListRow key={value} icon="business" color="blue" title={label} onPress={() => open(value)} />
          ))}
        </Dialog>
      )}
    </>
  );
}
