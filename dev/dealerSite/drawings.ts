// The dealer page's pictures.

const SHAPES = {
  offRoader: {
    body: 'M22 128V84l9-44q2-10 14-10h186q12 0 19 8l33 36 77 7q18 2 20 18l2 29q0 8-8 8H30q-8 0-8-8Z',
    windows: 'M46 40h56v34H39Zm64 0h62v34h-62Zm70 0h49q8 0 13 5l26 29h-88Z',
    trim: 'M56 28h160M176 80v48M106 80v14M118 88h14m56 0h14',
    lampY: 88,
    wheel: 28,
  },
  crossover: {
    body: 'M26 126l2-40 32-38q6-7 18-8 80-6 138 0 14 2 24 9l44 30 72 10q20 3 22 20l1 19q0 8-8 8H36q-10 0-10-10Z',
    windows: 'M76 50l34-2v28l-52-2Zm42-2h54v31l-54-2Zm62 0 34 2q11 1 19 7l34 24-87-2Z',
    trim: 'M176 86v42M122 90h14m54 2h14',
    lampY: 96,
    wheel: 26,
  },
  saloon: {
    body: 'M16 126l3-28q1-8 10-9l42-4 48-25q10-5 24-5h64q14 0 25 6l46 27 80 11q24 4 25 20v11q0 8-8 8H28q-12 0-12-12Z',
    windows: 'M94 86l32-18q8-4 18-4h28v24Zm86-22h26q12 0 21 5l34 20-81-1Z',
    trim: 'M176 94v36M122 98h14m54 1h14',
    lampY: 103,
    wheel: 24,
  },
};

export type CarShape = keyof typeof SHAPES;

const GROUND_Y = 160;

function wheelAt(x: number, radius: number): string {
  return `<g transform="translate(${x} ${GROUND_Y - radius})">
    <path d="M${-radius - 5} 3a${radius + 5} ${radius + 7} 0 0 1 ${2 * radius + 10} 0Z" fill="#0c161a"/>
    <circle r="${radius}" fill="#232a2d"/>
    <circle r="${radius - 9}" fill="#d8d8d4"/>
    <circle r="${radius - 16}" fill="none" stroke="#4a5256" stroke-width="8" pathLength="10" stroke-dasharray="1"/>
  </g>`;
}

export function drawCar(shape: CarShape, paint: string): string {
  const { body, windows, trim, lampY, wheel } = SHAPES[shape];
  return `<svg class="car" viewBox="0 10 400 160" aria-hidden="true">
    <ellipse cx="200" cy="${GROUND_Y}" rx="190" ry="6" opacity=".16"/>
    <path d="${body}" fill="${paint}"/>
    <path d="${windows}" fill="#1c3038"/>
    <path d="${trim}" fill="none" stroke="#0c161a" stroke-opacity=".35" stroke-width="2.5" stroke-linecap="round"/>
    <rect x="350" y="${lampY}" width="22" height="8" rx="4" fill="#ffd98a"/>
    <rect x="26" y="${lampY - 6}" width="16" height="8" rx="3" fill="#c4352b"/>
    ${wheelAt(92, wheel)}${wheelAt(308, wheel)}
  </svg>`;
}

export const DUNES = `<svg class="dunes" viewBox="0 0 600 420" preserveAspectRatio="xMidYMax slice" aria-hidden="true">
  <rect width="600" height="420" fill="#f3d9b1"/>
  <circle cx="420" cy="150" r="72" fill="#fff4dc"/>
  <path d="M0 210q110-80 230-20t370-10v240H0Z" fill="#e3b071"/>
  <path d="M0 280q170-10 300-50t300 30v160H0Z" fill="#cf8f4e"/>
  <path d="M0 320q300-24 600 0v100H0Z" fill="#b0703a"/>
</svg>`;
