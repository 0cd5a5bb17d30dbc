export const requestScreens = {};
