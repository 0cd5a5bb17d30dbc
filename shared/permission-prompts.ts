import { translatable } from './translate';

/** What iOS says when it asks, by its keys in Info.plist. Android uses its own words. */
export const PERMISSION_PROMPTS = translatable({
  NSCameraUsageDescription: 'Tapat takes a selfie when you clock in or out, to confirm that it is you.',
  NSLocationWhenInUseUsageDescription: 'Tapat checks that you are at your office when you clock in or out.',
  NSPhotoLibraryUsageDescription: 'Tapat attaches the photo that you choose.',
});
