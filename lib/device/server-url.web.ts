export const configuredServerUrl = window.location.origin;
