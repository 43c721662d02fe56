import type { EggColor } from '../hunt';
import { getDefaultEggColor } from '../hunters';

const EGG_PATH = 'M50 2C76 2 98 48 98 78C98 108 76 126 50 126C24 126 2 108 2 78C2 48 24 2 50 2Z';

const drawZigzag = (y: number, color: string) =>
  `<path d="M-6 ${y}${'l14 -11l14 11'.repeat(4)}" fill="none" stroke="${color}" stroke-width="7" stroke-linejoin="round"/>`;

const drawBand = (y: number, color: string, width: number) =>
  `<path d="M-4 ${y}q54 18 108 0" fill="none" stroke="${color}" stroke-width="${width}"/>`;

/** `centers` is path data made of move commands; a round line cap draws a dot at each. */
const drawDots = (centers: string, color: string, diameter: number) =>
  `<path d="${centers.replace(/M[^M]+/g, '$&h.01')}" stroke="${color}" stroke-width="${diameter}" stroke-linecap="round"/>`;

const drawFlower = (x: number, y: number, scale: number) =>
  `<use href="#flower" transform="translate(${x} ${y}) scale(${scale})"/>`;

/** `color` fills the egg, and `tint` the card's sky. */
const PALETTES = {
  pink: {
    color: '#F58FA8',
    tint: '#FDE3EA',
    pattern:
      drawZigzag(56, '#fff') +
      drawZigzag(98, '#fff') +
      drawDots('M22 72M50 72M78 72', '#FFE49A', 10),
  },
  blue: {
    color: '#6DB9E8',
    tint: '#DBEFFB',
    pattern: drawBand(60, '#fff', 30) + drawZigzag(74, '#F58FA8'),
  },
  yellow: {
    color: '#FFC83D',
    tint: '#FFEFC2',
    pattern: drawDots('M36 28M66 40M20 64M50 66M82 74M32 98M66 102', '#fff', 16),
  },
  lilac: {
    color: '#A992E2',
    tint: '#E9E2FA',
    pattern: drawFlower(38, 42, 1) + drawFlower(70, 78, 1.1) + drawFlower(28, 94, 0.9),
  },
  teal: {
    color: '#5CBFB0',
    tint: '#D7F1EC',
    pattern: drawBand(34, '#fff', 9) + drawBand(62, '#FFE49A', 13) + drawBand(92, '#fff', 9),
  },
  orange: {
    color: '#FF9E6B',
    tint: '#FFE5D5',
    pattern:
      [28, 52, 82].map((y) => drawBand(y, '#fff', 5)).join('') +
      drawDots('M18 74M39 77M61 77M82 74', '#B93D66', 9),
  },
};

const EGG_DEFINITIONS = Object.entries(PALETTES)
  .map(
    ([name, { color, pattern }]) => `<g id="egg-${name}">
    <path d="${EGG_PATH}" fill="${color}"/>
    <g clip-path="url(#egg-clip)">${pattern}
      <path d="M62 0C96 50 92 116 16 116V130H104V0Z" fill="#3A2450" fill-opacity=".11"/>
    </g>
  </g>`,
  )
  .join('');

const RABBIT_DEFINITION = `<g id="rabbit">
  <g transform="rotate(-10 82 84)">
    <path d="M82 92C58 66 58 6 80 4C102 4 102 64 94 92Z" fill="#fff"/>
    <path d="M85 80C71 58 71 22 80 19C90 22 92 58 89 80Z" fill="#F9B9C6"/>
  </g>
  <g transform="rotate(20 118 84)">
    <path d="M118 92C142 66 142 8 120 6C98 6 98 64 106 92Z" fill="#fff"/>
    <path d="M115 80C129 58 129 24 120 21C110 24 108 58 111 80Z" fill="#F9B9C6"/>
  </g>
  <path d="M100 72C134 72 154 100 154 122C154 146 130 156 100 156C70 156 46 146 46 122C46 100 66 72 100 72Z" fill="#fff"/>
  <g fill="#F9B9C6"><ellipse cx="67" cy="129" rx="10" ry="7"/><ellipse cx="133" cy="129" rx="10" ry="7"/></g>
  <g fill="#2E2A3A"><ellipse cx="80" cy="114" rx="5.2" ry="6.4"/><ellipse cx="120" cy="114" rx="5.2" ry="6.4"/></g>
  ${drawDots('M82 111.5M122 111.5', '#fff', 3.8)}
  <path d="M100 126v3m-10 0q5 6 10 0q5 6 10 0" fill="none" stroke="#2E2A3A" stroke-width="2.2" stroke-linecap="round"/>
  <path d="M94.5 121.5q5.5 -3 11 0q-2 6 -5.5 6t-5.5 -6Z" fill="#E9718F"/>
  <g fill="#fff" stroke="#EADFD3" stroke-width="2" stroke-linecap="round">
    <ellipse cx="52" cy="152" rx="15" ry="11"/><ellipse cx="148" cy="152" rx="15" ry="11"/>
    <path d="M47 154v7M56 154v7M144 154v7M153 154v7"/>
  </g>
</g>`;

/** Included once per document; every other illustration refers to it by id. */
export const SVG_DEFINITIONS = `<svg class="definitions" width="0" height="0"><defs>
  <path id="egg-shape" d="${EGG_PATH}"/>
  <clipPath id="egg-clip"><path d="${EGG_PATH}"/></clipPath>
  <g id="flower">
    ${drawDots('M0 -9M8.6 -2.8M5.3 7.3M-5.3 7.3M-8.6 -2.8', '#fff', 13)}
    <circle r="5.6" fill="#FFC83D"/>
  </g>
  <g id="tulip">
    <path d="M0 0v22" stroke="#2F855A" stroke-width="2"/>
    <path d="M0 20q-9 -2 -10 -12q9 2 10 12q1 -8 9 -10q-1 9 -9 10" fill="#2F855A"/>
    <path d="M-7 -10l4 4l3 -5l3 5l4 -4v7a7 7 0 0 1 -14 0Z"/>
  </g>
  <path id="grass" d="M-9 0l-3 -10l7 6l1 -11l4 10l5 -10l0 11l7 -5l-3 9Z" fill="#4DA56F"/>
  ${EGG_DEFINITIONS}${RABBIT_DEFINITION}
</defs></svg>`;

export const RABBIT_SVG = '<svg class="rabbit" viewBox="15 0 170 166"><use href="#rabbit"/></svg>';

export const BULB_SVG = `<svg class="bulb" viewBox="0 0 14 20">
  <path d="M7 0a7 7 0 0 1 4 12.7V14H3v-1.3A7 7 0 0 1 7 0M3.5 15.5h7v2a2.5 2.5 0 0 1 -2.5 2.5H6a2.5 2.5 0 0 1 -2.5 -2.5Z" fill="#D99A12"/>
</svg>`;

export function getCardTint(color: EggColor): string {
  return PALETTES[color].tint;
}

/** A plain egg in the card's colour that shows `position`. */
export function renderNumberBadge(position: number, color: EggColor): string {
  const fontSize = position < 100 ? 56 : 42;
  return `<svg class="badge" viewBox="0 0 100 128">
    <use href="#egg-shape" fill="${PALETTES[color].color}"/>
    <text x="50" y="${76 + fontSize / 3}" font-size="${fontSize}" text-anchor="middle">${position}</text>
  </svg>`;
}

/** Hills with eggs and flowers. The eggs vary with `position`. */
export function renderMeadow(position: number): string {
  const drawEgg = (offset: number, x: number, y: number, angle: number, scale: number) =>
    `<use href="#egg-${getDefaultEggColor(position + offset)}" transform="translate(${x} ${y}) rotate(${angle}) scale(${scale}) translate(-50 -126)"/>`;

  return `<svg class="meadow" viewBox="0 0 326 64">
    <path d="M0 16Q60 6 150 22T326 14V64H0Z" fill="#BFE5B8"/>
    <path d="M0 40Q90 26 180 40T326 34V64H0Z" fill="#98D49B"/>
    ${drawEgg(0, 42, 57, -10, 0.37)}${drawEgg(2, 72, 59, 14, 0.27)}${drawEgg(3, 282, 58, 10, 0.33)}
    <use href="#grass" x="25" y="59"/><use href="#grass" x="90" y="61"/><use href="#grass" x="297" y="60"/>
    <use href="#tulip" x="250" y="37" fill="#F58FA8"/><use href="#tulip" x="232" y="42" fill="#FFC83D"/>
    ${drawFlower(124, 48, 0.42)}${drawFlower(160, 54, 0.34)}${drawFlower(196, 47, 0.42)}
  </svg>`;
}
