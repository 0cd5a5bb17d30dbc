/** A clock whose hands make a tick, on a 100-unit square. The app, its icons and its documents all draw it from here. */
export const LOGO = {
  green: '#0B5A41',
  strokes: [
    { path: 'M78.6 45.2A29 29 0 1 1 61 23.2', color: '#FFFFFF', width: 7.5 },
    { path: 'M37.5 46.5L49 58L77 26', color: '#E9B44C', width: 9 },
  ],
};
