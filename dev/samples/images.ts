import type { RecognizedLine } from '../../src/domain/import/recognition';
import type { CapturedImage } from '../../src/services/images';

interface TextImage {
  width: number;
  height: number;
  paperColor: string;
  font: string;
  lines: string[];
}

const LINE_HEIGHT = 64;
const MARGIN = 48;
const SMUDGED_LINE = 'l/2 cup brovn sugar';

// Each sample has its own height, which identifies it after the app has copied it.
const RECIPE_CARD: TextImage = {
  width: 1000,
  height: 720,
  paperColor: '#FBF3DE',
  font: 'italic 38px serif',
  lines: [
    'Pear Crisp',
    'Serves 6',
    '6 pears, peeled and sliced',
    SMUDGED_LINE,
    '1 cup rolled oats',
    '4 tbsp cold butter',
    '1. Preheat the oven to 375°F.',
    '2. Rub the oats, sugar and butter together.',
    '3. Scatter over the pears and bake for 40 minutes.',
  ],
};

const SCREENSHOTS: TextImage[] = [
  [
    'Sesame Noodles',
    'Serves 2',
    'Ingredients',
    '8 oz noodles',
    '3 tbsp tahini',
    '2 tbsp soy sauce',
    '1 cucumber',
  ],
  [
    '2 tbsp soy sauce',
    '1 cucumber',
    'Method',
    '1. Boil the noodles for 8 minutes.',
    '2. Whisk the tahini and soy sauce.',
    '3. Toss with the cucumber.',
  ],
].map((lines, index) => ({
  width: 720,
  height: 1280 + index,
  paperColor: '#FFFFFF',
  font: '36px sans-serif',
  lines,
}));

function drawImage(
  width: number,
  height: number,
  draw: (context: CanvasRenderingContext2D) => void,
): CapturedImage {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  draw(canvas.getContext('2d')!);
  return { uri: canvas.toDataURL('image/jpeg'), width, height };
}

const getLineTop = (index: number) => MARGIN + LINE_HEIGHT * (index + 0.5);

function drawTextImage({ width, height, paperColor, font, lines }: TextImage) {
  return drawImage(width, height, context => {
    context.fillStyle = paperColor;
    context.fillRect(0, 0, width, height);
    Object.assign(context, { font, fillStyle: '#27324D', textBaseline: 'top' });
    lines.forEach((text, index) => {
      const isSmudged = text === SMUDGED_LINE;
      context.filter = isSmudged ? 'blur(1.6px)' : 'none';
      context.fillText(
        isSmudged ? '1/2 cup brown sugar' : text,
        MARGIN,
        getLineTop(index),
      );
    });
  });
}

export const drawRecipeCard = () => drawTextImage(RECIPE_CARD);

export const drawScreenshots = () => SCREENSHOTS.map(drawTextImage);

/** A bowl of soup seen from above. */
export function drawDishPhoto(): CapturedImage {
  return drawImage(900, 700, context => {
    function drawCircle(color: string, x: number, y: number, radius: number) {
      context.fillStyle = color;
      context.beginPath();
      context.arc(x, y, radius, 0, 2 * Math.PI);
      context.fill();
    }
    drawCircle('#7A5539', 450, 350, 900);
    drawCircle('#F6F1E7', 450, 350, 290);
    drawCircle('#D9542B', 450, 350, 230);
    for (let index = 1; index <= 14; index += 1) {
      const [angle, distance] = [index * 2.4, index * 13];
      const color = index % 3 ? '#3E7C3A' : '#F7E3B5';
      drawCircle(
        color,
        450 + distance * Math.cos(angle),
        350 + distance * Math.sin(angle),
        14,
      );
    }
  });
}

/** What a recognizer would report for one of the drawn samples. */
export function findDrawnLines({ height }: CapturedImage): RecognizedLine[] {
  const sample = [RECIPE_CARD, ...SCREENSHOTS].find(
    image => image.height === height,
  );
  return (sample?.lines ?? []).map((text, index) => ({
    text,
    confidence: text === SMUDGED_LINE ? 0.3 : 0.95,
    frame: {
      left: MARGIN,
      top: getLineTop(index),
      width: text.length * 17,
      height: 42,
    },
  }));
}
