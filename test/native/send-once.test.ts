import AsyncStorage from '@react-native-async-storage/async-storage';
import { sendOnce, useUnconfirmedWrites } from '@/lib/send-once';
import { authApi } from '@/shared/api/auth';
import { deductionApi, loanApi } from '@/shared/api/deductions';
import { earningApi } from '@/shared/api/earnings';
import { mediaApi } from '@/shared/api/media';
import { payslipApi } from '@/shared/api/payslips';
import { undoApi } from '@/shared/api/undo';
import { workforceApi } from '@/shared/api/workforce';
import { ApiError } from '@/shared/contract/api-error';

const BONUS = { name: 'Christmas bonus', amount: 500_000 };
const PAYMENT = { id: 'a', amount: 100_000, paidOn: '2026-06-03' };

/** Gives the key that the write went under. */
async function keyOf(route, input, error = undefined, caller = 'hr') {
  const send = jest.fn(async (_key) => error && Promise.reject(error));
  await sendOnce({ caller, route, input }, send).catch(() => {});
  return send.mock.calls[0][0];
}
const lost = (route, input) => keyOf(route, input, new ApiError(0, 'unreachable', 'No answer'));

beforeEach(() => void useUnconfirmedWrites.setState({ writes: [] }));

test('the same values go under the same key until they succeed, even after other work', async () => {
  const key = await lost(earningApi.create, BONUS);
  expect(await keyOf(earningApi.create, { ...BONUS, amount: 100 })).not.toBe(key);
  expect(await keyOf(earningApi.create, BONUS, undefined, 'colleague')).not.toBe(key);
  await keyOf(payslipApi.hold, { id: 'a', held: true });
  expect(await keyOf(earningApi.create, { endDate: null, amount: BONUS.amount, name: `${BONUS.name} ` })).toBe(key);
  expect(await keyOf(earningApi.create, BONUS)).not.toBe(key);
});

test('the key outlasts a restart, and what was typed is not stored', async () => {
  const key = await lost(earningApi.create, BONUS);
  const stored = await AsyncStorage.getItem('tapat.unconfirmed-writes');
  expect(stored).not.toContain('Christmas');
  await useUnconfirmedWrites.setState({ writes: [] });
  await AsyncStorage.setItem('tapat.unconfirmed-writes', stored);
  await useUnconfirmedWrites.persist.rehydrate();
  expect(await keyOf(earningApi.create, BONUS)).toBe(key);
});

test('a write that was since taken back is meant anew', async () => {
  const held = await lost(payslipApi.hold, { id: 'a', held: true });
  await lost(payslipApi.hold, { id: 'a', held: false });
  expect(await keyOf(payslipApi.hold, { id: 'a', held: true })).not.toBe(held);

  const added = await lost(earningApi.create, BONUS);
  await keyOf(earningApi.remove, { id: 'a' });
  expect(await keyOf(earningApi.create, BONUS)).not.toBe(added);
});

test('an early payment keeps its key through other work, on loans too', async () => {
  const key = await lost(loanApi.payEarly, PAYMENT);
  await keyOf(deductionApi.update, { id: 'a', name: 'Car loan' });
  await keyOf(loanApi.payEarly, { ...PAYMENT, id: 'b' });
  await keyOf(earningApi.remove, { id: 'c' });
  expect(await keyOf(loanApi.payEarly, PAYMENT)).toBe(key);
});

test.each([
  ['an early payment', loanApi.payEarly, PAYMENT],
  ['a bulk change', workforceApi.change, { raisePercent: 5 }],
])('%s that was since undone is meant anew', async (_name, route, input) => {
  const key = await lost(route, input);
  await keyOf(undoApi.undo, { id: 'u' });
  expect(await keyOf(route, input)).not.toBe(key);
});

test('a lost secret is asked for anew', async () => {
  expect(await lost(authApi.issueCode, { id: 'a' })).not.toBe(await keyOf(authApi.issueCode, { id: 'a' }));
});

test.each(['key_reused', 'already_done'])('an upload that meets %s goes again under a new key', async (code) => {
  const send = jest
    .fn()
    .mockRejectedValueOnce(new ApiError(409, code, ''))
    .mockResolvedValue('url');
  const file = { uri: 'photo.jpg', name: 'photo.jpg', type: 'image/jpeg' };
  expect(await sendOnce({ caller: 'hr', route: mediaApi.upload, input: {}, file }, send)).toBe('url');
  expect(new Set(send.mock.calls.flat()).size).toBe(2);
});
