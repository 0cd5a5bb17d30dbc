import { seededRandom } from '@/dev/random';
import type { TurnSide } from '@/shared/api/face-check';

const SKINS = [
  ['#f3d2b8', '#d9a98a'],
  ['#e8b98f', '#c48f66'],
  ['#d09a6a', '#a9744a'],
  ['#b47b4f', '#8a5633'],
  ['#8d5a38', '#653b20'],
] as const;
const HAIRS = ['#15100e', '#2b1a12', '#4a2c1a', '#7a4a24', '#8f8f93', '#d8d4cf'];
const LIPS = ['#b0565a', '#8f4a42', '#c2354b', '#a8685c'];
const SHIRTS = ['#0b5a41', '#27548a', '#a13d2d', '#c58a24', '#5b4b8a', '#39424e'];
const IRISES = ['#2a1810', '#4a2c14', '#5d6b3a', '#3f5f7a'];

/** One person's head and shoulders as SVG shapes around (0, 0). The seed decides every feature. */
export function drawPerson(seed: number, turn?: TurnSide): string {
  const { between, pick, chance } = seededRandom(seed);
  const [skin, shade] = pick(SKINS);
  const [hair, lips, shirt, iris] = [pick(HAIRS), pick(LIPS), pick(SHIRTS), pick(IRISES)];
  const [width, jaw, chin, hairline] = [between(78, 106), between(34, 86), between(112, 140), between(62, 104)];
  const [eyeX, eyeWidth, eyeHeight, eyeTilt] = [between(34, 46), between(14, 23), between(6, 16), between(-14, 12)];
  const [browY, browArch, browWeight, browTilt] = [between(30, 48), between(0, 16), between(2, 12), between(-14, 14)];
  const [noseY, noseWidth] = [between(24, 48), between(10, 27)];
  const [mouthY, mouthWidth, lip, smile] = [noseY + between(24, 40), between(20, 42), between(4, 17), between(-3, 12)];
  const longHair = chance(0.45);
  const beard = !longHair && chance(0.35);
  const moustache = !longHair && chance(0.4);
  const [glasses, lined] = [chance(0.3), chance(0.4)];
  const when = (shown: boolean, shape: string) => (shown ? shape : '');
  const mirrored = (shape: string) => `${shape}<g transform="scale(-1 1)">${shape}</g>`;
  // In a turned head, each part narrows, and moves aside by more the further it stands out.
  const turned = (depth: number, shape: string, slope = 0) => {
    const way = turn === 'left' ? 1 : -1;
    return turn ? `<g transform="matrix(0.8 0 ${way * slope} 1 ${way * depth * width} 0)">${shape}</g>` : shape;
  };
  const eye = `M${-eyeWidth} 0Q0 ${-eyeHeight * 1.7} ${eyeWidth} 0Q0 ${eyeHeight * 1.2} ${-eyeWidth} 0`;

  return `
    <radialGradient id="skin" cy="0.42" r="0.65"><stop offset="0.45" stop-color="${skin}"/><stop offset="1" stop-color="${shade}"/></radialGradient>
    <clipPath id="eye"><path d="${eye}"/></clipPath>
    <rect x="${-width - 16}" y="-146" width="${width * 2 + 32}" height="${longHair ? 340 : 160}" rx="${width}" fill="${hair}"/>
    <path d="M-230 420Q-220 190 -50 172H50Q220 190 230 420Z" fill="${shirt}"/>
    <path d="M-44 90V176Q0 226 44 176V90Z" fill="${shade}"/>
    ${mirrored(`<ellipse cx="${width}" cy="8" rx="12" ry="24" fill="${shade}"/>`)}
    <path d="M${-width} -20C${-width} -150 ${width} -150 ${width} -20C${width} 70 ${jaw} ${chin} 0 ${chin}C${-jaw} ${chin} ${-width} 70 ${-width} -20Z" fill="url(#skin)"/>
    <path d="M${-width - 4} -14C${-width - 16} -176 ${width + 16} -176 ${width + 4} -14Q${width - 14} ${-hairline} ${between(-40, 40)} ${-hairline}Q${14 - width} ${-hairline} ${-width - 4} -14Z" fill="${hair}"/>
    ${when(beard, `<path d="M${3 - width} 14C${6 - width} 84 ${-jaw} ${chin + 10} 0 ${chin + 10}C${jaw} ${chin + 10} ${width - 6} 84 ${width - 3} 14Q${mouthWidth + 24} ${mouthY + 26} 0 ${mouthY + 24}Q${-mouthWidth - 24} ${mouthY + 26} ${3 - width} 14Z" fill="${hair}" opacity="0.85"/>`)}
    ${turned(
      0.36,
      mirrored(`
      <g transform="translate(${eyeX} -14) rotate(${eyeTilt})">
        <ellipse rx="${eyeWidth + 6}" ry="${eyeHeight + 7}" fill="${shade}" opacity="0.${between(2, 8)}"/>
        <path d="${eye}" fill="#f6f1ec"/>
        <g clip-path="url(#eye)"><circle cy="-2" r="9" fill="${iris}"/><circle cy="-2" r="4"/><circle cx="2" cy="-5" r="1.6" fill="#fff"/></g>
        <path d="M${-eyeWidth} 0Q0 ${-eyeHeight * 1.7} ${eyeWidth} 0" fill="none" stroke="#1d1310" stroke-width="${between(2, 4)}"/>
      </g>
      <path transform="translate(${eyeX} ${-browY}) rotate(${browTilt})" d="M-21 0Q4 ${-browArch} 24 2" fill="none" stroke="${hair}" stroke-width="${browWeight}" stroke-linecap="round"/>
      ${when(lined, `<path d="M${noseWidth + 5} ${noseY - 4}Q${mouthWidth + 16} ${mouthY - 14} ${mouthWidth + 12} ${mouthY + 12}M${eyeX - 14} 6Q${eyeX} 15 ${eyeX + 18} 4" fill="none" stroke="${shade}" stroke-width="4"/>`)}
      ${when(moustache, `<path d="M0 ${mouthY - lip - 13}Q${mouthWidth} ${mouthY - lip - 16} ${mouthWidth + 8} ${mouthY + 2}Q14 ${mouthY - lip} 0 ${mouthY - lip}Z" fill="${hair}"/>`)}
      ${when(glasses, `<g fill="none" stroke="#22201f" stroke-width="4"><rect x="${eyeX - 29}" y="-36" width="58" height="44" rx="${between(6, 22)}"/><path d="M0 -20H${eyeX - 29}M${eyeX + 29} -22H${width}"/></g>`)}
    `),
    )}
    ${turned(
      0.48,
      mirrored(`
      <path d="M9 -12Q${noseWidth / 2} ${noseY - 20} ${noseWidth} ${noseY - 6}Q${noseWidth + 2} ${noseY + 5} 0 ${noseY + 7}" fill="none" stroke="${shade}" stroke-width="4"/>
      <ellipse cx="${noseWidth / 2}" cy="${noseY + 1}" rx="${noseWidth / 4}" ry="2.6" fill="#4a2a1c"/>
    `),
      0.3,
    )}
    ${turned(
      0.36,
      `<path d="M${-mouthWidth} ${mouthY}Q-10 ${mouthY - lip} 0 ${mouthY - lip / 2}Q10 ${mouthY - lip} ${mouthWidth} ${mouthY}Q0 ${mouthY + smile + lip * 2} ${-mouthWidth} ${mouthY}Z" fill="${lips}"/>
    <path d="M${-mouthWidth} ${mouthY}Q0 ${mouthY + smile} ${mouthWidth} ${mouthY}" fill="none" stroke="#4d1f1f" stroke-width="2.5"/>`,
    )}`;
}
