import { File, Paths } from 'expo-file-system';
import { shrinkPhoto } from '@/lib/device/photos';

const mockResize = jest.fn().mockReturnThis();
jest.mock('expo-image-manipulator', () => {
  const image = { width: 3000, height: 4000, saveAsync: async () => ({ uri: 'shrunk.jpg' }), release() {} };
  const manipulate = () => ({ renderAsync: async () => image, resize: mockResize, release() {} });
  return { ImageManipulator: { manipulate }, SaveFormat: {} };
});

test.each([
  ['cache', false],
  ['document', true],
])('a photo in the %s folder is shrunk by its longer side, and stays: %s', async (folder, stays) => {
  const original = new File(Paths[folder], 'full-size.jpg');
  original.create();
  expect(await shrinkPhoto(original.uri, 640)).toBe('shrunk.jpg');
  expect(mockResize).toHaveBeenLastCalledWith({ width: 480 });
  expect(original.exists).toBe(stays);
});
