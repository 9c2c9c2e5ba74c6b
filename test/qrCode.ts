import { Resvg } from '@resvg/resvg-js';
import { screen, within } from '@testing-library/react-native';
import decodeQrImage from 'jsqr';
import { Path, Svg } from 'react-native-svg';

const QUIET_ZONE_SIZE = 20;
const IMAGE_WIDTH_PIXELS = 600;

/** Rasterizes the QR code on the screen and returns the text that an independent reader finds. */
export function decodeQrCode() {
  const qrCode = within(screen.getByRole('img'));
  const { d, stroke, strokeWidth } = qrCode.UNSAFE_getByType(Path).props;
  const size = qrCode.UNSAFE_getByType(Svg).props.width + 2 * QUIET_ZONE_SIZE;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="${-QUIET_ZONE_SIZE} ${-QUIET_ZONE_SIZE} ${size} ${size}">
      <path d="${d}" stroke="${stroke}" stroke-width="${strokeWidth}" />
    </svg>`;

  const { pixels, width, height } = new Resvg(svg, {
    background: 'white',
    fitTo: { mode: 'width', value: IMAGE_WIDTH_PIXELS },
    font: { loadSystemFonts: false },
  }).render();
  return decodeQrImage(new Uint8ClampedArray(pixels), width, height).data;
}
