export const DEV_DATABASE = process.env.DEV_DATABASE ?? 'tapat_dev';
export const DEV_HOST = process.env.HOST ?? '127.0.0.1';
export const DEV_PORT = Number(process.env.PORT ?? 3000);
/** The dev entry point, which hands the stand-ins to the app. */
export const DEV_BUNDLE = '/dev/app/index.bundle?platform=web&dev=true&hot=false&lazy=false';
