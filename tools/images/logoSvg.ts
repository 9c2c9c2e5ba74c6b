import { readFileSync } from 'node:fs';

const LOGO_PATH = 'assets/images/logo.svg';
const LOGO_SIZE = 96;

const GRADIENT_BACKGROUND = `
  <linearGradient id="background" x2="1" y2="1">
    <stop stop-color="#2563EB"/>
    <stop offset="1" stop-color="#1E40AF"/>
  </linearGradient>
  <rect width="100%" height="100%" fill="url(#background)"/>`;

function createSvg(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}">${content}</svg>`;
}

/** Returns the logo, centered. `scale` is its share of the canvas width. */
function createLogoElement(scale: number): string {
  const offset = (LOGO_SIZE * (1 - scale)) / 2;
  const logo = readFileSync(LOGO_PATH, 'utf8');
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${logo}</g>`;
}

export function createLogoSvg(scale: number): string {
  return createSvg(createLogoElement(scale));
}

export function createBackgroundSvg(): string {
  return createSvg(GRADIENT_BACKGROUND);
}

export function createIconSvg(scale: number): string {
  return createSvg(GRADIENT_BACKGROUND + createLogoElement(scale));
}

/** Android reads only the alpha channel, so the lamp is cut out of the white pin. */
export function createMonochromeSvg(scale: number): string {
  const mask = createLogoElement(scale).replaceAll(
    /fill="(?!#fff")[^"]*"/g,
    'fill="#000"',
  );
  return createSvg(`
    <mask id="logo">${mask}</mask>
    <rect width="100%" height="100%" fill="#fff" mask="url(#logo)"/>`);
}
