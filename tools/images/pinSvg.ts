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

/** The coordinates of `content` start at the image's center. */
function createSvg(content: string): string {
  const origin = -PIN_SIZE_POINTS / 2;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${PIN_SIZE_POINTS} ${PIN_SIZE_POINTS}">
      ${content}
    </svg>`;
}

/** Draws `content` over a white disc with a shadow. */
function createPinSvg(content: string): string {
  return createSvg(`
      <filter id="shadow" x="-25%" y="-25%" width="150%" height="150%">
        <feDropShadow dx="0" dy="1" stdDeviation="1.5" flood-opacity="0.35"/>
      </filter>
      <circle r="19.5" fill="#fff" filter="url(#shadow)"/>
      ${content}`);
}

function drawIcon(iconName: string, scale: number): string {
  return `<path d="${getIconPath(iconName)}" fill="#fff" transform="scale(${scale}) translate(-12 -12)"/>`;
}

export function createCategoryPinSvg({ color, icon }: Category): string {
  return createPinSvg(`
    <circle r="17" fill="${color}"/>
    ${drawIcon(icon, 0.85)}`);
}

/** A dashed ring marks an area, where a solid pin marks an address. */
export function createApproximatePinSvg({ color, icon }: Category): string {
  return createSvg(`
    <circle r="20" fill="#fff" fill-opacity="0.75"/>
    <circle r="18.5" fill="${color}" fill-opacity="0.15" stroke="${color}" stroke-width="2" stroke-dasharray="5 3.3"/>
    <circle r="13" fill="${color}"/>
    ${drawIcon(icon, 0.7)}`);
}

/** The halo is wider than a pin, so it shows around a pin at the same point. */
export function createOriginPinSvg(): string {
  return createSvg(`
    <circle r="23.5" fill="#3B82F6" fill-opacity="0.25" stroke="#3B82F6" stroke-opacity="0.6"/>
    <circle r="8.5" fill="#2563EB" stroke="#fff" stroke-width="3"/>`);
}

export function createClusterPinSvg(size: ClusterSize): string {
  const label = size < 10 ? String(size) : `${size}+`;
  const fontSize = 18 - 1.5 * label.length;
  return createPinSvg(`
    <circle r="18.5" fill="none" stroke="#2563EB" stroke-width="3"/>
    <text dy="0.35em" text-anchor="middle" font-family="Readex Pro" font-weight="600" font-size="${fontSize}" fill="#1E40AF">${label}</text>`);
}
