// The same in both themes, like ink on paper; only the ellipse behind them changes.
export const ILLUSTRATION_PAINTS = {
  ink: "#2D2925",
  rose: "#BA7F79",
  paper: "#FFFDF9",
  gold: "#EBCB7F",
  sage: "#9DBB9F",
}

/** An SVG path on a 200 by 150 canvas. It has an ink outline unless `stroke` names another. */
export interface Shape {
  path: string
  fill?: "rose" | "paper" | "gold" | "sage"
  stroke?: "rose" | "paper"
}

function createCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`
}

function createBoxPath(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  const [innerWidth, innerHeight] = [width - 2 * radius, height - 2 * radius]
  const arc = `a${radius} ${radius} 0 0 1`
  return (
    `M${x + radius} ${y}h${innerWidth}${arc} ${radius} ${radius}v${innerHeight}` +
    `${arc} ${-radius} ${radius}h${-innerWidth}${arc} ${-radius} ${-radius}` +
    `v${-innerHeight}${arc} ${radius} ${-radius}Z`
  )
}

const STEAM: Shape = {
  path: "M80 18q6 7 0 14t0 14M100 12q6 7 0 14t0 14M120 18q6 7 0 14t0 14",
  stroke: "rose",
}

export const ILLUSTRATION_SHAPES = {
  bowl: [
    STEAM,
    { path: "M54 76c0-30 92-30 92 0Z", fill: "paper" },
    { path: "M128 66l52-33M134 70l52-25" },
    { path: "M42 76h116c0 26-14 42-36 50v8H78v-8c-22-8-36-24-36-50Z", fill: "rose" },
    { path: "M58 96q7-8 14 0t14 0 14 0 14 0 14 0 14 0", stroke: "paper" },
  ],
  plate: [
    { path: createCirclePath(100, 80, 46), fill: "rose" },
    { path: createCirclePath(100, 80, 32), fill: "paper" },
    { path: "M100 94c-20-12-16-28-6-26q4 1 6 6 2-5 6-6c10-2 14 14-6 26Z", stroke: "rose" },
    { path: "M28 40v22q0 10 9 10t9-10V40M37 40v84M162 124V40c12 8 14 30 12 46h-12" },
  ],
  pot: [
    STEAM,
    { path: "M52 84H38v14h14M148 84h14v14h-14" },
    { path: "M52 74h96v42q0 16-16 16H68q-16 0-16-16Z", fill: "rose" },
    { path: "M48 74q52-30 104 0Z", fill: "paper" },
    { path: "M92 58q8-12 16 0" },
    { path: "M66 104q6-8 11 0t12 0 11 0 12 0 11 0 11 0", stroke: "paper" },
  ],
  calendar: [
    { path: createBoxPath(50, 32, 100, 98, 12), fill: "paper" },
    { path: "M50 60V44q0-12 12-12h76q12 0 12 12v16Z", fill: "rose" },
    { path: "M76 22v20M124 22v20" },
    { path: "M68 80h10M95 80h10M122 80h10M68 106h10M122 106h10", stroke: "rose" },
    { path: createCirclePath(100, 106, 11), fill: "gold" },
  ],
  basket: [
    { path: "M112 72c-4-24 6-44 30-50 6 22-2 42-18 50Z", fill: "sage" },
    { path: createCirclePath(82, 62, 19), fill: "gold" },
    { path: "M82 43q0-8 7-11" },
    { path: "M50 82h100l-9 42q-2 8-10 8H69q-8 0-10-8Z", fill: "rose" },
    { path: createBoxPath(42, 70, 116, 14, 7), fill: "paper" },
    { path: "M78 96l2 24M100 96v24M122 96l-2 24", stroke: "paper" },
  ],
  cake: [
    { path: "M100 42c-12-6-4-18 0-24 4 6 12 18 0 24Z", fill: "gold" },
    { path: "M100 48v20" },
    { path: "M54 128V80q0-12 12-12h68q12 0 12 12v48Z", fill: "rose" },
    {
      path: "M54 90V80q0-12 12-12h68q12 0 12 12v10q-12 16-23 0-12 16-23 0-12 16-23 0-12 16-23 0Z",
      fill: "paper",
    },
    { path: "M40 129h120" },
    { path: "M56 40l6 8M144 40l-6 8M40 60l9 3M160 60l-9 3", stroke: "rose" },
  ],
  restaurant: [
    { path: "M56 64h88v66H56Z", fill: "paper" },
    { path: "M108 130V92h24v38Z", fill: "gold" },
    { path: "M68 92h28v20H68Z", fill: "sage" },
    { path: "M56 32h88l12 32q-14 18-28 0-14 18-28 0-14 18-28 0-14 18-28 0Z", fill: "rose" },
    { path: "M78 40l-4 18M100 40v18M122 40l4 18", stroke: "paper" },
    { path: "M42 130h116" },
  ],
  together: [
    { path: "M100 58c-28-17-22-40-8-37q6 2 8 9 2-7 8-9c14-3 20 20-8 37Z", fill: "rose" },
    { path: "M36 88c0-20 54-20 54 0ZM110 88c0-20 54-20 54 0Z", fill: "paper" },
    { path: "M28 88h70c0 17-8 27-22 32v6H50v-6c-14-5-22-15-22-32Z", fill: "rose" },
    { path: "M102 88h70c0 17-8 27-22 32v6h-26v-6c-14-5-22-15-22-32Z", fill: "sage" },
    { path: "M43 102q5-6 10 0t10 0 10 0 10 0M117 102q5-6 10 0t10 0 10 0 10 0", stroke: "paper" },
  ],
  chat: [
    {
      path: "M52 28h58q14 0 14 14v26q0 14-14 14H74L56 98V82h-4q-14 0-14-14V42q0-14 14-14Z",
      fill: "rose",
    },
    { path: "M58 48h46M58 62h28", stroke: "paper" },
    {
      path: "M104 70h46q14 0 14 14v20q0 14-14 14h-2v15l-18-15h-26q-14 0-14-14V84q0-14 14-14Z",
      fill: "paper",
    },
    { path: "M110 94h2M126 94h2M142 94h2", stroke: "rose" },
  ],
  leaf: [
    { path: "M100 100c-34 2-52-16-52-46 32-2 52 14 52 46Z", fill: "sage" },
    { path: "M100 84c-2-38 20-58 56-58 2 38-20 58-56 58Z", fill: "sage" },
    { path: "M100 112V84l30-32M100 100L74 78" },
    { path: "M66 132c4-28 64-28 68 0Z", fill: "rose" },
  ],
  search: [
    { path: "M116 104l26 26q6 5 12-1t1-12l-26-26Z", fill: "rose" },
    { path: createCirclePath(92, 68, 42), fill: "paper" },
    { path: "M68 68h48c0 14-8 22-24 22s-24-8-24-22Z", fill: "rose" },
    { path: "M84 44q4 4 0 8t0 8M100 44q4 4 0 8t0 8", stroke: "rose" },
  ],
  camera: [
    { path: "M78 48l8-16h28l8 16Z", fill: "paper" },
    { path: createBoxPath(42, 48, 116, 78, 14), fill: "rose" },
    { path: createCirclePath(100, 87, 26), fill: "paper" },
    { path: createCirclePath(100, 87, 12), fill: "gold" },
    { path: "M136 64h8", stroke: "paper" },
  ],
  microphone: [
    { path: createBoxPath(80, 20, 40, 72, 20), fill: "rose" },
    { path: "M92 44h16M92 56h16M92 68h16", stroke: "paper" },
    { path: "M66 72c0 46 68 46 68 0M100 107v23M80 130h40" },
    {
      path: "M50 48q-8 14 0 28M150 48q8 14 0 28M36 40q-12 22 0 44M164 40q12 22 0 44",
      stroke: "rose",
    },
  ],
  envelope: [
    { path: createBoxPath(44, 42, 112, 80, 10), fill: "paper" },
    { path: "M48 44l52 44 52-44q-3-2-6-2H54q-3 0-6 2Z", fill: "rose" },
    { path: createCirclePath(100, 86, 11), fill: "gold" },
    { path: "M150 28l5-9M162 38l10-4", stroke: "rose" },
  ],
  box: [
    { path: "M66 74l-4-44 44-5 5 49Z", fill: "paper" },
    { path: "M98 74l6-38 38 6-5 32Z", fill: "gold" },
    { path: "M73 43l22-3M74 55l18-2", stroke: "rose" },
    { path: "M48 72h104v48q0 10-10 10H58q-10 0-10-10Z", fill: "rose" },
    { path: createBoxPath(82, 90, 36, 18, 5), fill: "paper" },
  ],
  webPage: [
    { path: createBoxPath(42, 28, 116, 102, 12), fill: "paper" },
    { path: "M42 52V40q0-12 12-12h92q12 0 12 12v12Z", fill: "rose" },
    { path: "M56 40h1M66 40h1M80 40h62", stroke: "paper" },
    { path: "M62 88c0-17 40-17 40 0Z", fill: "paper" },
    { path: "M56 88h52c0 12-6 19-16 22v5H72v-5c-10-3-16-10-16-22Z", fill: "gold" },
    { path: "M120 76h24M120 92h24M120 108h14", stroke: "rose" },
  ],
  cloud: [
    { path: "M66 112c-32 0-34-42-4-46 4-40 60-44 70-8 38-2 40 54 4 54Z", fill: "paper" },
    { path: "M82 84q5 6 10 0M108 84q5 6 10 0" },
    { path: "M140 24h14l-14 14h14M162 42h9l-9 9h9", stroke: "rose" },
  ],
  spill: [
    { path: "M84 126c0-14 20-10 30-16 16-8 52-2 52 12 0 12-82 14-82 4Z", fill: "gold" },
    { path: "M84 36l40 76c-18 9-35 8-50-2l-6 3-16-30 6-3c0-19 8-35 26-44Z", fill: "rose" },
    { path: "M78 58q-2 8 5 10t5 10 5 10 5 10", stroke: "paper" },
    { path: "M128 62l8-8M138 80l12-2M114 48l2-11", stroke: "rose" },
  ],
} satisfies Record<string, Shape[]>
