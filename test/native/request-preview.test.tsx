import { screen } from '@testing-library/react-native';
import { requestPreviewApi } from '@/shared/api/request-previews';
import { openAsAna, press, see, server } from './phone';

test('a request’s preview that doesn’t load says so, and can be tried again', async () => {
  server.on(requestPreviewApi.start, () => ({ timeFrom: '17:00', timeTo: '19:00', dayFrom: 0, dayTo: 0 }));
  server.on(requestPreviewApi.preview, () => ({ refusal: null, pay: 250_00 }));
  await openAsAna();
  server.setMode('unreachable', requestPreviewApi.preview);
  await press(/File request/);
  await see(/couldn’t check what this request will do/);

  server.setMode('normal');
  await press('Retry');
  await see('Adds ₱250.00 to your pay');
  expect(screen.queryByText(/couldn’t check/)).toBeNull();
});
