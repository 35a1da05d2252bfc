/** A drawing is layers on a 96-unit square, back to front. Each is a path, filled or stroked in one tone. */
export type Tone = 'dark' | 'mid' | 'soft' | 'white';
export type Layer = [tone: Tone, path: string, strokeWidth?: number];

function box(x: number, y: number, width: number, height: number, radius = 4): string {
  const corner = (dx: number, dy: number): string =>
    `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  return `M${x + radius} ${y}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`;
}

function disc(x: number, y: number, radius: number): string {
  return box(x - radius, y - radius, 2 * radius, 2 * radius, radius);
}

// prettier-ignore
export const DRAWINGS = {
  charger: [['soft', 'M40 20v12M56 20v12', 5], ['dark', box(28, 30, 40, 46, 9)], ['white', 'M51 38 39 55h8l-2 13 12-18h-8z']],
  chip: [['mid', 'M38 22v52M48 22v52M58 22v52M22 38h52M22 48h52M22 58h52', 3], ['dark', box(28, 28, 40, 40, 6)], ['soft', box(38, 38, 20, 20, 3)]],
  monitor: [['mid', 'M48 62v11M36 74h24', 5], ['dark', box(16, 23, 64, 42)], ['soft', box(20, 27, 56, 34, 2)], ['mid', 'M20 61l16-19 12 12 9-8 19 15z'], ['white', disc(64, 36, 4)]],
  laptop: [['dark', box(22, 29, 52, 38)], ['soft', box(26, 33, 44, 30, 2)], ['mid', box(13, 67, 70, 7, 3)], ['dark', 'M41 42l-6 6 6 6M55 42l6 6-6 6', 3]],
  phone: [['dark', box(31, 18, 34, 59, 8)], ['soft', box(34, 21, 28, 53, 5)], ['mid', disc(48, 47, 9)], ['dark', 'M44 25h8', 3], ['white', 'M42 69h12', 2]],
  keyboard: [['mid', 'M48 38c0-12 14-4 14-15', 3], ['dark', box(13, 37, 70, 36, 6)], ['soft', 'M22 46h2m8 0h2m8 0h2m8 0h2m8 0h2m8 0h2M26 55h2m8 0h2m9 0h2m9 0h2m8 0h2', 6], ['white', 'M34 65h28', 5]],
  headphones: [['mid', 'M25 56v-9a23 23 0 0 1 46 0v9', 6], ['dark', box(19, 50, 16, 26, 7) + box(61, 50, 16, 26, 7)], ['white', 'M35 55v16M61 55v16', 4]],
  gamepad: [['dark', 'M33 32h30c12 0 17 14 18 30 0 12-11 13-16 4l-3-4H34l-3 4c-5 9-16 8-16-4 1-16 6-30 18-30z'], ['white', 'M33 41v12m-6-6h12', 4], ['soft', disc(60, 50, 3.5) + disc(68, 43, 3.5)]],
  watch: [['mid', box(37, 18, 22, 59, 6)], ['dark', box(30, 29, 36, 37, 10)], ['white', 'M48 38v10l7 5', 3]],
  camera: [['mid', box(35, 25, 24, 14)], ['dark', box(17, 33, 62, 41, 8)], ['white', disc(48, 53, 14)], ['mid', disc(48, 53, 9)], ['soft', disc(70, 42, 3)]],
  fruit: [['mid', disc(48, 53, 23)], ['dark', 'M48 32c0-11 8-15 19-14-1 10-8 15-19 14z'], ['white', 'M33 51a15 15 0 0 1 8-12', 3]],
  drink: [['dark', box(35, 20, 26, 57, 3)], ['mid', box(31, 25, 34, 48, 6)], ['white', 'M31 48c12-12 22 6 34-6v10c-12 12-22-6-34 6z']],
  coffee: [['dark', 'M64 46h4a8 8 0 0 1 0 16h-6M22 75h48', 4], ['mid', 'M25 40h41v16a16 16 0 0 1-16 16h-9a16 16 0 0 1-16-16z'], ['white', 'M39 32c-5-6 4-7 0-13M52 32c-5-6 4-7 0-13', 3]],
  bowl: [['dark', 'M50 42l22-22M57 44l22-17', 3], ['white', 'M25 49c2-20 42-20 46 0z'], ['dark', box(37, 70, 22, 7, 2)], ['mid', 'M18 48h60c-2 16-13 25-30 25S20 64 18 48z']],
  bottle: [['dark', 'M48 34V21H36', 5], ['mid', box(32, 33, 32, 44, 9)], ['white', 'M48 44c5 7 8 10 8 14a8 8 0 0 1-16 0c0-4 3-7 8-14z']],
  parcel: [['soft', 'M48 20l27 13-27 13-27-13z'], ['mid', 'M21 33l27 13v31L21 63z'], ['dark', 'M75 33 48 46v31l27-14z'], ['white', 'M35 27l27 13v9', 4]],
  appliance: [['white', box(26, 20, 44, 56, 7)], ['dark', disc(48, 54, 15)], ['soft', disc(48, 54, 10)], ['mid', 'M34 30h12m14 0h2', 4]],
  shirt: [['mid', 'M37 23c5 7 17 7 22 0l21 12-7 14-8-4v30H31V45l-8 4-7-14z'], ['dark', 'M37 24c5 9 17 9 22 0', 4], ['white', 'M38 52h20M38 60h20', 3]],
  shoe: [['mid', 'M17 37c8 6 15 3 20-5l16 17c14 3 27 6 27 17H17z'], ['dark', 'M38 45l6-5M44 51l6-5', 3], ['white', box(15, 64, 67, 9)]],
  bag: [['dark', 'M40 28v-2a8 6 0 0 1 16 0v2', 4], ['mid', box(27, 27, 42, 49, 13)], ['dark', box(34, 52, 28, 17)], ['white', 'M40 58h16M38 41h20', 2.5]],
  ticket: [['mid', 'M16 32h64v12a7 7 0 0 0 0 14v12H16V58a7 7 0 0 0 0-14z'], ['white', 'M57 41 39 61', 3.5], ['white', disc(40, 43, 4) + disc(56, 59, 4)]],
  tent: [['white', disc(72, 27, 7)], ['mid', 'M48 24l34 51H14z'], ['dark', 'M48 46l13 29H35z']],
  car: [['mid', 'M31 32h32l10 18H22z' + box(14, 48, 68, 20, 7)], ['white', 'M34 36h11v12H28zM49 36h11l7 12H49z'], ['dark', disc(30, 68, 8) + disc(66, 68, 8)], ['soft', disc(30, 68, 3) + disc(66, 68, 3)]],
  cat: [['mid', 'M24 24l16 11h16l16-11 2 28c0 32-52 32-52 0z'], ['dark', disc(38, 51, 3) + disc(58, 51, 3) + 'M44 58h8l-4 5z'], ['white', 'M16 57l15 2M17 66l14-2M80 57l-15 2M79 66l-14-2', 2]],
  mountain: [['white', disc(69, 29, 8)], ['mid', 'M44 75l20-32 21 32z'], ['dark', 'M11 75l27-46 27 46z'], ['white', 'M38 29l9 15-6-2-4 5-3-5-5 2z']],
  chart: [['soft', box(22, 58, 13, 18, 3)], ['mid', box(41, 47, 13, 29, 3)], ['dark', box(60, 35, 13, 41, 3)], ['white', 'M23 46l16-13 9 4 18-15', 4]],
  house: [['white', 'M27 46l21-19 21 19v30H27z'], ['dark', 'M19 50l29-26 29 26', 6], ['mid', box(41, 55, 14, 21, 2)]],
  film: [['dark', box(18, 28, 60, 45, 8)], ['mid', box(23, 33, 50, 35, 5)], ['white', 'M42 40l17 10-17 11z']],
} satisfies Record<string, Layer[]>;

export type Picture = keyof typeof DRAWINGS;
