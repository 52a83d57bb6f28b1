/** The drawing area. It is scaled to cover the screen. */
export const CANVAS = {width: 400, height: 800};

interface Layer {
  path: string;
  fill?: string;
  stroke?: string;
  opacity: number;
}

export interface Design {
  /** The ground, from top to bottom. */
  gradient: readonly [string, string];
  layers: () => Layer[];
}

/** Repeats a shape, written in relative path commands, with every other row shifted by half a step. */
function tiled(stepX: number, stepY: number, shape: string): string {
  let path = '';
  for (let row = -1; row * stepY <= CANVAS.height + stepY; row++) {
    for (
      let x = row % 2 === 0 ? 0 : -stepX / 2;
      x <= CANVAS.width + stepX;
      x += stepX
    ) {
      path += `M${x} ${row * stepY}${shape}`;
    }
  }
  return path;
}

// Each of these leaves the pen where it found it, so they can be joined.
const arch = (r: number) => `m${-r} 0a${r} ${r} 0 0 1 ${2 * r} 0m${-r} 0`;
const ring = (r: number) =>
  `m${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0m${r} 0`;

function blossom(size: number, turn: number): string {
  const petals = [0, 1, 2, 3, 4].map(petal => {
    const point = (offset: number) => {
      const angle = turn + (petal * 2 * Math.PI) / 5 + offset;
      return `${(size * Math.sin(angle)).toFixed(1)} ${(-size * Math.cos(angle)).toFixed(1)}`;
    };
    return `c${point(-0.72)} ${point(0.72)} 0 0`;
  });
  return petals.join('');
}

const WHITE = '#FFFFFF';

export const WALLPAPERS = {
  waves: {
    gradient: ['#5F62F0', '#312E81'],
    layers: () => [
      {
        path: tiled(64, 30, arch(30) + arch(21) + arch(12)),
        stroke: WHITE,
        opacity: 0.2,
      },
    ],
  },
  sakura: {
    gradient: ['#F9A8D4', '#DB5C9A'],
    layers: () => [
      {path: tiled(130, 85, blossom(36, 0.3)), fill: WHITE, opacity: 0.45},
      {
        path: tiled(130, 85, `m58 14${blossom(18, 1)}`),
        fill: WHITE,
        opacity: 0.3,
      },
    ],
  },
  fuji: {
    gradient: ['#FDBA74', '#6D28D9'],
    layers: () => [
      {path: `M320 46${ring(30)}`, fill: '#FFF7ED', opacity: 0.9},
      {
        path: 'M-40 250Q90 160 150 34h56Q270 170 440 270V800H-40z',
        fill: '#312E81',
        opacity: 0.8,
      },
      {
        path: 'M150 34h56q14 29 31 54l-24-10-14 18-20-18-20 20-12-20-27 10q17-26 30-54z',
        fill: WHITE,
        opacity: 0.95,
      },
    ],
  },
  matcha: {
    gradient: ['#84B26A', '#1F5F45'],
    layers: () => [
      {path: tiled(64, 32, ring(32)), stroke: WHITE, opacity: 0.25},
    ],
  },
  checks: {
    gradient: ['#38BDF8', '#1D4ED8'],
    layers: () => [
      {path: tiled(80, 40, 'h40v40h-40z'), fill: WHITE, opacity: 0.14},
    ],
  },
  night: {
    gradient: ['#1E293B', '#020617'],
    layers: () => [
      {
        path: tiled(110, 70, 'q1 7 8 8q-7 1-8 8q-1-7-8-8q7-1 8-8'),
        fill: '#FDE68A',
        opacity: 0.7,
      },
      {path: tiled(70, 46, `m23 19${ring(1.2)}`), fill: WHITE, opacity: 0.6},
    ],
  },
} satisfies Record<string, Design>;

export type Preset = keyof typeof WALLPAPERS;

const isPreset = (key: string | null): key is Preset =>
  key !== null && Object.hasOwn(WALLPAPERS, key);

/** Also what shows in place of a photo that is on another phone. */
export const presetOf = (wallpaperKey: string | null): Preset =>
  isPreset(wallpaperKey) ? wallpaperKey : 'waves';
