export const findInAppBrowser = (): { browserName: string; link: string } | undefined => undefined;
