/** Draws the app's icon, splash and favicon: a basketball that is also a map pin. */
import path from 'node:path';
import sharp from 'sharp';
import { colors } from '@/theme/colors';

const PIN = [
  '.....#####.....',
  '...##oo+oo##...',
  '..#+ooo+ooo+#..',
  '.#oo+oo+oo+oo#.',
  '.#ooo+o+o+ooo#.',
  '#oooo+o+o+oooo#',
  '#oooo+o+o+oooo#',
  '#+++++++++++++#',
  '#oooo+o+o+oooo#',
  '#oooo+o+o+oooo#',
  '.#ooo+o+o+ooo#.',
  '.#oo+oo+oo+oo#.',
  '..#+ooo+ooo+#..',
  '..###oo+oo###..',
  '...#########...',
  '....#######....',
  '.....#####.....',
  '......###......',
  '.......#.......',
];
const PAINTS: Record<string, string> = { '#': colors.gold, o: colors.orange, '+': colors.panel };

async function draw(file: string, size: number, pixel: number, ground?: string): Promise<void> {
  const left = Math.round((size - (PIN[0]?.length ?? 0) * pixel) / 2);
  const top = Math.round((size - PIN.length * pixel) / 2);
  const pixels = PIN.flatMap((row, y) =>
    row
      .split('')
      .map(
        (mark, x) =>
          `<rect x="${left + x * pixel}" y="${top + y * pixel}" width="${pixel}" height="${pixel}" fill="${PAINTS[mark] ?? 'none'}"/>`,
      ),
  );
  const image = sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">${pixels.join('')}</svg>`,
    ),
  );
  // The App Store refuses an icon that has an alpha channel.
  await (ground ? image.flatten({ background: ground }) : image)
    .png()
    .toFile(path.join(__dirname, '..', file));
}

void Promise.all([
  draw('assets/icon.png', 1024, 42, colors.ground),
  // Android crops an adaptive icon to its middle two thirds.
  draw('assets/icon-foreground.png', 1024, 28),
  draw('assets/splash.png', 1024, 32),
  draw('assets/favicon.png', 48, 2, colors.ground),
  draw('public/icon.png', 512, 21, colors.ground),
]);
