import { MAKATI } from '@/test/support/company';
import { fillAll, press, see } from './fixtures';

async function save(page, fields) {
  await fillAll(page, fields);
  await press(page, 'Save');
  await see(page, 'Set up your company');
}

/** From Admin Home's checklist, adds the office Makati, a Day shift and the pay group Staff. */
export async function addOfficeShiftAndPayGroup(page) {
  await press(page, /Add an office/);
  await page.getByRole('radio', { name: 'Allow browsers too' }).click();
  await save(page, { Name: 'Makati', Latitude: MAKATI.lat, Longitude: MAKATI.lng });
  await press(page, /Add a shift/);
  await save(page, { Name: 'Day shift', Starts: '08:00', Ends: '17:00' });
  await press(page, /Add a pay group/);
  await save(page, { Name: 'Staff', 'First period': '2026-06-01' });
}
