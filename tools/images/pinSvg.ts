import type { Category } from '@/lib/catalog/categories';
import { type ClusterSize, PIN_SIZE_POINTS } from '@/lib/map/pins';

import { findIconPath } from './iconPaths';

function getIconPath(iconName: string): string {
  const iconPath = findIconPath(iconName);
  if (iconPath === undefined) {
    throw new Error(`@mdi/js has no icon for iconName "${iconName}"`);
  }
  return iconPath;
}

/** Draws `content` over a white disc with a shadow. The origin is the disc's center. */
function createPinSvg(content: string): string {
  const origin = -PIN_SIZE_POINTS / 2;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${PIN_SIZE_POINTS} ${PIN_SIZE_POINTS}">
      <filter id="shadow" x="-25%" y="-25%" width="150%" height="150%">
        <feDropShadow dx="0" dy="1" stdDeviation="1.5" flood-opacity="0.35"/>
      </filter>
      <circle r="19.5" fill="#fff" filter="url(#shadow)"/>
      ${content}
    </svg>`;
}

export function createCategoryPinSvg({ color, icon }: Category): string {
  return createPinSvg(`
    <circle r="17" fill="${color}"/>
    <path d="${getIconPath(icon)}" fill="#fff" transform="scale(0.85) translate(-12 -12)"/>`);
}

export function createClusterPinSvg(size: ClusterSize): string {
  const label = size < 10 ? String(size) : `${size}+`;
  const fontSize = 18 - 1.5 * label.length;
  return createPinSvg(`
    <circle r="18.5" fill="none" stroke="#2563EB" stroke-width="3"/>
    <text dy="0.35em" text-anchor="middle" font-family="Readex Pro" font-weight="600" font-size="${fontSize}" fill="#1E40AF">${label}</text>`);
}
