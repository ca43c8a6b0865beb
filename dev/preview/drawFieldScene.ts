export const SCENE_WIDTH = 1200;
export const SCENE_HEIGHT = 1600;

const HORIZON_Y = 900;

type Context = CanvasRenderingContext2D;

function getRandomNumber(minimum: number, maximum: number): number {
  return minimum + Math.random() * (maximum - minimum);
}

function fillBand(context: Context, top: number, colors: [string, string]) {
  const gradient = context.createLinearGradient(0, top, 0, top + HORIZON_Y);
  colors.forEach((color, index) => gradient.addColorStop(index, color));
  context.fillStyle = gradient;
  context.fillRect(0, top, SCENE_WIDTH, SCENE_HEIGHT);
}

function fillEllipse(context: Context, x: number, y: number, radii: number[]) {
  context.beginPath();
  context.ellipse(x, y, radii[0], radii[1], 0, 0, 2 * Math.PI);
  context.fill();
}

function drawSky(context: Context): void {
  fillBand(context, 0, ['#4a8bd0', '#dcebf2']);
  context.fillStyle = '#ffffff10';
  for (let cloudIndex = 0; cloudIndex < 6; cloudIndex++) {
    const x = getRandomNumber(0, SCENE_WIDTH);
    const y = getRandomNumber(80, 650);
    for (let index = 0; index < 45; index++) {
      fillEllipse(
        context,
        x + getRandomNumber(-150, 150),
        y + getRandomNumber(-25, 25),
        [getRandomNumber(30, 110), getRandomNumber(10, 32)],
      );
    }
  }
}

function drawLand(context: Context): void {
  context.fillStyle = '#93adb6';
  fillEllipse(context, getRandomNumber(100, 400), HORIZON_Y, [700, 150]);
  context.fillStyle = '#77978f';
  fillEllipse(context, getRandomNumber(900, 1200), HORIZON_Y, [650, 105]);
  for (let index = 0; index < 1400; index++) {
    context.fillStyle = `hsl(${getRandomNumber(95, 140)} 30% ${getRandomNumber(17, 32)}%)`;
    fillEllipse(
      context,
      getRandomNumber(0, SCENE_WIDTH),
      HORIZON_Y - 55 * Math.random() ** 2,
      [getRandomNumber(5, 14), getRandomNumber(8, 18)],
    );
  }
  fillBand(context, HORIZON_Y, ['#a3ad5c', '#3d5f24']);
  for (let index = 0; index < 9000; index++) {
    const depth = Math.random();
    context.fillStyle = `hsl(${getRandomNumber(55, 100)} 42% ${getRandomNumber(22, 52)}% / 0.6)`;
    context.fillRect(
      getRandomNumber(0, SCENE_WIDTH),
      HORIZON_Y + depth * (SCENE_HEIGHT - HORIZON_Y),
      1 + depth * 3,
      -2 - depth * 34,
    );
  }
}

/** Returns the positions of the insulators. `scale` is 1 for the nearest pole. */
function drawPole(context: Context, x: number, scale: number): number[][] {
  const baseY = HORIZON_Y + 520 * scale;
  const topY = baseY - 1180 * scale;
  const width = 44 * scale;
  const wood = context.createLinearGradient(x - width / 2, 0, x + width / 2, 0);
  wood.addColorStop(0, '#93775a');
  wood.addColorStop(1, '#382a1d');
  context.fillStyle = wood;
  context.fillRect(x - width / 2, topY, width, baseY - topY);
  context.fillStyle = '#4f3d2b';
  context.fillRect(x - 200 * scale, topY + 70 * scale, 400 * scale, width / 2);
  context.fillStyle = '#e8c531';
  context.fillRect(x - 15 * scale, baseY - 300 * scale, 30 * scale, width);
  context.fillStyle = '#e6edf0';
  return [-180, -70, 180].map(offset => {
    const insulator = [x + offset * scale, topY + 52 * scale];
    fillEllipse(context, insulator[0], insulator[1], [12 * scale, 20 * scale]);
    return insulator;
  });
}

export function drawFieldScene(context: Context): void {
  drawSky(context);
  drawLand(context);
  const nearX = getRandomNumber(480, 640);
  const poles = [0.1, 0.25, 1].map(scale =>
    drawPole(context, 1050 + (nearX - 1050) * scale, scale),
  );
  poles.push([-900, -700, -300].map(x => [x, -500]));
  context.strokeStyle = '#20262b';
  for (let index = 1; index < poles.length; index++) {
    context.lineWidth = index;
    poles[index].forEach(([x, y], wireIndex) => {
      const [farX, farY] = poles[index - 1][wireIndex];
      context.beginPath();
      context.moveTo(x, y);
      context.quadraticCurveTo((x + farX) / 2, farY - 10, farX, farY);
      context.stroke();
    });
  }
}
