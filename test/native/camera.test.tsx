import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { deviceCamera } from '@/lib/device/camera';

const mockTakePicture = jest.fn();
jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

beforeEach(() => jest.useFakeTimers());

function openCamera() {
  const props = { ref: createRef(), onReady: jest.fn(), onFail: jest.fn() };
  render(<deviceCamera.Viewfinder {...props} />, { createNodeMock: () => ({ takePictureAsync: mockTakePicture }) });
  return { ...props, view: screen.UNSAFE_getByType('CameraView').props };
}
const wait = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

test('a camera that opens is asked for a small picture, in a size that its system takes', async () => {
  const { view, onReady, onFail } = openCamera();
  await act(view.onCameraReady);
  await wait(60);
  expect(view.pictureSize).toBe(Platform.OS === 'ios' ? '1280x720' : '1280x960');
  expect([onReady.mock.calls.length, onFail.mock.calls.length]).toEqual([1, 0]);
});

test('a camera that another app holds reports nothing, and is given up after 10 s', async () => {
  const { onFail } = openCamera();
  await wait(9);
  expect(onFail).not.toHaveBeenCalled();
  await wait(1);
  expect(onFail).toHaveBeenCalledTimes(1);
});

test.each([
  ['never answers', () => new Promise(() => {})],
  ['keeps failing', () => Promise.reject(new Error('Image could not be captured'))],
])('a shutter that %s ends in a message', async (_, takePicture) => {
  mockTakePicture.mockImplementation(takePicture);
  const { view, ref } = openCamera();
  await act(view.onCameraReady);
  const message = ref.current.takePhoto().catch((error) => error.message);
  await wait(10);
  expect(await message).toMatch(/Close other apps/);
});
