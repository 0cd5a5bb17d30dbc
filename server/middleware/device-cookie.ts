import { Router } from 'express';
import { authApi } from '@/shared/api/auth';
import { deviceCookie, deviceIdIn } from '@/shared/device-cookie';
import { APP_PATHS } from './web-app';

/** Safari keeps a cookie for a week if a script set it, so the server sets it again at sign-in and with each page. */
export const renewDeviceCookie = () =>
  Router().all([...APP_PATHS, authApi.verify.path, authApi.openEmployeeSide.path], (request, response, next) => {
    const id = deviceIdIn(request.headers.cookie);
    // A shared cache would hand one browser's id to the next.
    if (id) response.set({ 'Set-Cookie': deviceCookie(id, request), 'Cache-Control': 'private, no-cache' });
    next();
  });
