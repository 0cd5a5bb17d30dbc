export interface TestLogin {
  name: string;
  part: string;
  email: string;
  latestCode?: string;
}

export const PLACES = {
  near: '60 m away',
  far: '300 m away',
  vague: 'Poor accuracy',
  mocked: 'Mock location',
  real: 'Real GPS',
};
export const SUBJECTS = {
  self: 'This person',
  dark: 'In the dark',
  stranger: 'Someone else',
  nobody: 'Nobody',
  webcam: 'Webcam',
};
