import { PNG } from 'pngjs';

export const PHOTO_SIZE = { width: 720, height: 480 } as const;
export type Subject = 'parcel' | 'scenery';

type Rgb = [number, number, number];
/** The colour at a point; `y` runs from 0 to 1 down the picture, and `x` is in the same unit from its middle. */
type Painter = (x: number, y: number) => Rgb;

function hsl(hue: number, saturation: number, lightness: number): Rgb {
  const channel = (offset: number): number => {
    const turn = (offset + hue / 30) % 12;
    const wave = Math.max(-1, Math.min(turn - 3, 9 - turn, 1));
    return 255 * (lightness - saturation * Math.min(lightness, 1 - lightness) * wave);
  };
  return [channel(0), channel(8), channel(4)];
}

function blend(under: Rgb, paint: Rgb, amount: number): Rgb {
  if (amount <= 0) return under;
  const channel = (index: 0 | 1 | 2): number =>
    under[index] + (paint[index] - under[index]) * Math.min(1, amount);
  return [channel(0), channel(1), channel(2)];
}

/** How much of a pixel a shape covers, given how far inside each of its edges the pixel is. */
function inside(...distances: number[]): number {
  return Math.min(...distances) * PHOTO_SIZE.height + 0.5;
}

function scenery(seed: number): Painter {
  const hue = 170 + ((seed * 37) % 110);
  const [sky, haze, sun] = [hsl(hue, 0.55, 0.55), hsl(15 + (seed % 30), 0.9, 0.84), hsl(48, 1, 0.95)];
  const sunX = ((seed % 9) - 4) / 9;
  const ridges = [0, 1, 2, 3].map((depth) => hsl(hue, 0.3, 0.66 - depth * 0.16));
  return (x, y) => {
    const fromSun = Math.hypot(x - sunX, y - 0.32);
    let colour = blend(blend(sky, haze, y * 1.9), sun, Math.max(inside(0.06 - fromSun), 0.5 - fromSun * 1.6));
    for (const [depth, ridge] of ridges.entries()) {
      const along = x * (4 - depth * 0.6) + seed + depth * 2.1;
      const crest =
        0.5 +
        depth * 0.12 +
        Math.sin(along) * 0.05 +
        Math.sin(along * 2.7) * 0.022 +
        Math.sin(along * 9) * 0.005;
      colour = blend(colour, blend(ridge, haze, (y - crest) * 0.9), inside(y - crest));
    }
    return colour;
  };
}

function parcel(seed: number): Painter {
  const hue = (seed * 47) % 360;
  const [wall, edge, shadow, label] = [
    hsl(hue, 0.3, 0.96),
    hsl(hue, 0.25, 0.82),
    hsl(hue, 0.2, 0.4),
    hsl(hue, 0.2, 0.97),
  ];
  const [lid, front, side] = [hsl(hue, 0.55, 0.66), hsl(hue, 0.55, 0.5), hsl(hue, 0.55, 0.36)];
  const [wide, deep, tall] = [0.36 + (seed % 3) * 0.06, 0.2, 0.3 + (seed % 4) * 0.05];
  return (across, y) => {
    const x = across - (wide - deep) / 2;
    const [downFront, downSide] = [y - (0.82 - tall) - x * 0.2, y - (0.82 - tall) + x * 0.5];
    let colour = blend(wall, edge, Math.hypot(across, y - 0.45));
    colour = blend(colour, shadow, 0.7 - Math.hypot(across * 1.4, (y - 0.77) * 6));
    colour = blend(
      colour,
      lid,
      inside(-downFront, -downSide, downFront + deep * 0.7, downSide + wide * 0.7) + 0.5,
    );
    colour = blend(colour, side, inside(x + 0.002, deep - x, downSide, tall - downSide));
    colour = blend(colour, front, inside(-x, wide + x, downFront, tall - downFront));
    const fromBadge = Math.hypot(x + wide / 2, downFront - tall * 0.4);
    colour = blend(colour, label, inside(0.07 - fromBadge, fromBadge - 0.045));
    return blend(
      colour,
      label,
      inside(wide * 0.28 - Math.abs(x + wide / 2), 0.009 - Math.abs(downFront - tall * 0.8)),
    );
  };
}

/** A picture that is always the same for the same seed, as a PNG file. */
export function drawPhoto(subject: Subject, seed: number): Uint8Array<ArrayBuffer> {
  const { width, height } = PHOTO_SIZE;
  const paint = { parcel, scenery }[subject](seed);
  const picture = new PNG({ width, height });
  for (let row = 0; row < height; row += 1) {
    for (let column = 0; column < width; column += 1) {
      picture.data.set(
        [...paint((column - width / 2) / height, row / height), 255],
        (row * width + column) * 4,
      );
    }
  }
  return new Uint8Array(PNG.sync.write(picture, { filterType: 1 }));
}
