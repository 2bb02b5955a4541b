const WIDTH_PX = 1280;
const HEIGHT_PX = 960;
const CABLE_COLORS = ['#2f6fd0', '#e8c32e', '#d9dde2', '#2f6fd0', '#3aa564', '#d2452f'];
const SCENES = [drawNetworkRack, drawAccessPoint, drawWallSockets];

/** Draws a picture of site equipment and returns the object URL of its JPEG. `photoIndex` selects the scene. */
export async function drawSitePhoto(photoIndex) {
  const canvas = new OffscreenCanvas(WIDTH_PX, HEIGHT_PX);
  const context = canvas.getContext('2d');
  context.save();
  // The tilt and zoom of a hand-held camera.
  context.translate(WIDTH_PX / 2, HEIGHT_PX / 2);
  context.rotate((Math.random() - 0.5) * 0.1);
  context.scale(1.1, 1.1);
  context.translate(-WIDTH_PX / 2, -HEIGHT_PX / 2);
  Object.assign(context, { shadowColor: '#00000080', shadowBlur: 14, shadowOffsetY: 8, lineCap: 'round' });
  SCENES[photoIndex % SCENES.length](context);
  context.restore();
  drawLighting(context);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 }));
}

function drawNetworkRack(context) {
  drawBox(context, '#14171c', [0, 0, WIDTH_PX, HEIGHT_PX]);
  const unitTops = [70, 280, 490, 700];
  const portLefts = Array.from({ length: 14 }, (_, portIndex) => 190 + portIndex * 66);
  for (const top of unitTops) {
    drawBox(context, top % 420 === 70 ? '#2b3038' : '#8d949e', [90, top, 1100, 160], 8);
    for (const left of portLefts) {
      drawBox(context, '#07080a', [left, top + 64, 46, 42], 4);
      drawBox(context, Math.random() < 0.7 ? '#59f27c' : '#f5b425', [left + 4, top + 40, 12, 8], 2);
    }
  }
  for (const top of [unitTops[0], unitTops[2]]) {
    portLefts
      .filter(() => Math.random() < 0.7)
      .forEach((left, index) => drawCable(context, index, [left + 23, top + 86], [left + 23, top + 296]));
  }
}

function drawAccessPoint(context) {
  drawBox(context, '#9a9a94', [0, 0, WIDTH_PX, HEIGHT_PX]);
  for (const left of [-330, 290, 910]) {
    [-420, 170, 760].forEach((top) => drawBox(context, '#d8d6cf', [left, top, 596, 566]));
  }
  drawCable(context, 0, [640, 480], [900, 790]);
  drawBox(context, '#f7f7f5', [370, 230, 440, 440], 220);
  drawBox(context, '#58a6ff', [500, 360, 180, 180], 90);
  drawBox(context, '#f2f2ef', [512, 372, 156, 156], 78);
}

function drawWallSockets(context) {
  drawBox(context, '#c9bfae', [0, 0, WIDTH_PX, HEIGHT_PX]);
  drawBox(context, '#ecebe6', [-50, 260, WIDTH_PX + 100, 330]);
  [200, 520, 840].forEach((left, index) => {
    drawBox(context, '#fafaf8', [left, 300, 250, 250], 18);
    drawBox(context, '#15171a', [left + 45, 420, 60, 54], 4);
    drawBox(context, '#15171a', [left + 145, 420, 60, 54], 4);
    drawCable(context, index, [left + 75, 448], [left + 20, HEIGHT_PX + 60]);
    context.font = 'bold 34px monospace';
    context.fillText(`A-${11 + index * 2}  ${12 + index * 2}`, left + 42, 380);
  });
}

function drawBox(context, color, [left, top, width, height], radius = 0) {
  context.fillStyle = color;
  context.beginPath();
  context.roundRect(left, top, width, height, radius);
  context.fill();
}

function drawCable(context, cableIndex, [startX, startY], [endX, endY]) {
  const sagPx = 40 + Math.random() * 90;
  Object.assign(context, { strokeStyle: CABLE_COLORS[cableIndex % CABLE_COLORS.length], lineWidth: 20 });
  context.beginPath();
  context.moveTo(startX, startY);
  context.bezierCurveTo(startX + sagPx, startY + 90, endX + sagPx, endY + 50, endX, endY);
  context.stroke();
}

function drawLighting(context) {
  const gradient = context.createRadialGradient(520, 340, 80, 640, 480, 900);
  gradient.addColorStop(0, '#fff6e022');
  gradient.addColorStop(1, '#00000088');
  drawBox(context, gradient, [0, 0, WIDTH_PX, HEIGHT_PX]);
}
