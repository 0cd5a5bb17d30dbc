import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Page } from '@playwright/test';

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

/** Chromium reads its camera's file only once, so this feeds the open view itself. */
export const showInOpenCamera = (page: Page, jpeg: Buffer) =>
  page.locator('video').evaluate(async (video: HTMLVideoElement, base64) => {
    const picture = Object.assign(new Image(), { src: `data:image/jpeg;base64,${base64}` });
    await picture.decode();
    const canvas = Object.assign(document.createElement('canvas'), { width: picture.width, height: picture.height });
    const drawing = setInterval(() => canvas.getContext('2d')!.drawImage(picture, 0, 0), 20);
    video.srcObject = canvas.captureStream();
    await video.play();
    clearInterval(drawing);
  }, jpeg.toString('base64'));
