import type { RejectReason } from './api/punches';
import { translatable } from './translate';

interface Explanation {
  cause: string;
  advice: string;
}

const HR_DECIDES = translatable('HR can still accept the punch.');

/** A phone's advice is for someone who holds it, and knows whose it is. */
const REJECTIONS = translatable({
  outside_zone: { cause: 'This kiosk is outside the site’s zone.', advice: 'Take it to the site, and try again.' },
  low_accuracy: { cause: 'The GPS signal is too weak.', advice: 'Try again outdoors or near a window.' },
  browser_not_allowed: {
    cause: 'This site takes no punches from a browser.',
    advice: 'Ask HR to pair the Tapat phone app.',
  },
  mocked_location: {
    cause: 'Another app is setting this device’s location.',
    advice: 'Turn it off under Developer options, and try again.',
  },
  too_dark: { cause: 'The photo is too dark.', advice: 'Turn on a lamp or the screen light, and try again.' },
  blurred: { cause: 'The photo is blurred.', advice: 'Stand still, and try again. The lens may need a wipe.' },
  too_far: { cause: 'The face is too far away.', advice: 'Come closer, until your face fills the oval.' },
  not_live: {
    cause: 'The photo looks like a print or a screen.',
    advice: 'Stand in front of the camera yourself, in even light.',
  },
  reused_selfie: { cause: 'The photo is the same as an earlier one.', advice: 'Move a little, and try again.' },
  head_turn_needed: { cause: 'A head turn was needed.', advice: 'Try again, and turn your head when you are asked.' },
  head_turn_failed: {
    cause: 'The head turn was not seen.',
    advice: 'Turn your head halfway to the shoulder that the screen names.',
  },
  no_face: { cause: 'No face is in the photo.', advice: 'Stand with your whole face inside the oval.' },
  multiple_faces: {
    cause: 'More than one face is in the photo.',
    advice: 'Ask the person behind you to step aside, and try again.',
  },
  face_mismatch: {
    cause: 'The number and the face don’t match.',
    advice: 'Take off any mask or cap, check your number, and try again.',
  },
  clock_changed: { cause: 'The kiosk’s clock was changed.', advice: HR_DECIDES },
  too_old: { cause: 'The kiosk was offline for more than 24 hours.', advice: HR_DECIDES },
}) satisfies Record<RejectReason, Explanation>;

export const KIOSK_PROBLEMS = translatable({
  ...REJECTIONS,
  backlit: { cause: 'Light from behind hides the face.', advice: 'Come closer, or turn on the screen light.' },
  unsure: { cause: 'The kiosk isn’t sure who you are.', advice: 'Give your employee number.' },
  wrong_pin: { cause: 'The number and the PIN don’t match.', advice: 'Check both, and try again.' },
  pin_paused: { cause: 'Too many wrong PINs were tried.', advice: 'Try again later, or ask HR for a new PIN.' },
  no_pin: { cause: 'The right PIN was not given.', advice: HR_DECIDES },
  unknown_number: { cause: 'No employee has the number that was typed.', advice: HR_DECIDES },
  wrong_number: { cause: 'The number that was typed does not go with the face.', advice: HR_DECIDES },
  revoked_kiosk: { cause: 'HR had revoked the kiosk.', advice: HR_DECIDES },
  never_sent: { cause: 'The kiosk could not send it.', advice: 'Ask HR to enter this punch.' },
}) satisfies Record<string, Explanation>;
export type KioskProblem = keyof typeof KIOSK_PROBLEMS;
