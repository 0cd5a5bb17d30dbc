import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The system's Chromium. With `cameraFile`, a JPEG named `.mjpeg`, its camera shows that picture. */
export function launchChromium(cameraFile?: string) {
  const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) => NAMES.map((name) => path.join(folder, name)));
  const executablePath = process.env.CHROMIUM ?? onPath.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on the PATH: set CHROMIUM to its executable.');
  const camera = cameraFile
    ? ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${cameraFile}`]
    : [];
  return chromium.launch({ executablePath, args: ['--disable-background-networking', '--disable-gpu', ...camera] });
}
