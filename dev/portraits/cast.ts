/** Seeds of portraits that the matcher tells apart: no two of them reach the passing score. */
export const PORTRAITS = [
  469, 563, 367, 521, 470, 202, 176, 6, 473, 235, 211, 217, 138, 376, 545, 593, 80, 448, 145, 341, 61, 683, 570, 42,
  215, 363, 328, 265, 446, 8, 534, 641, 684, 249, 668, 639, 629, 195, 183, 100,
];

/** Enrolled as nobody. */
export const STRANGER = 640;
