/** A sheet of pixels that turns into one SVG path per colour, so that a list can show dozens. */

export type Point = readonly [x: number, y: number];
export type Legend = Record<string, string>;

export interface Shape {
  color: string;
  path: string;
}

/** Coordinates run from -64 to 63 on both axes. */
const SIDE = 128;
const ORIGIN = SIDE / 2;

export class Canvas {
  private readonly pixels = new Map<number, string>();

  fill([left, top]: Point, width: number, height: number, color: string): void {
    for (let y = top; y < top + height; y++) {
      for (let x = left; x < left + width; x++) {
        this.pixels.set((y + ORIGIN) * SIDE + x + ORIGIN, color);
      }
    }
  }

  /** Each letter of `rows` is a colour of the legend, and a dot is left as it was. */
  stamp([left, top]: Point, rows: readonly string[], legend: Legend): void {
    rows.forEach((row, y) => {
      for (let x = 0; x < row.length; x++) {
        const color = legend[row.charAt(x)];
        if (color) this.fill([left + x, top + y], 1, 1, color);
      }
    });
  }

  /** Drags a square brush of an odd size from one point to another. */
  stroke([fromX, fromY]: Point, [toX, toY]: Point, brush: number, color: string): void {
    const steps = Math.max(Math.abs(toX - fromX), Math.abs(toY - fromY), 1);
    const reach = (brush - 1) / 2;
    for (let step = 0; step <= steps; step++) {
      const x = Math.round(fromX + ((toX - fromX) * step) / steps);
      const y = Math.round(fromY + ((toY - fromY) * step) / steps);
      this.fill([x - reach, y - reach], brush, brush, color);
    }
  }

  /** The first shape is the silhouette, one pixel wider all round: it is the outline. */
  toShapes(outline: string): Shape[] {
    const silhouette = new Set<number>();
    const cellsByColor = new Map<string, number[]>();
    for (const [cell, color] of this.pixels) {
      for (const step of [0, -1, 1, -SIDE, SIDE]) silhouette.add(cell + step);
      if (!cellsByColor.has(color)) cellsByColor.set(color, []);
      cellsByColor.get(color)?.push(cell);
    }
    cellsByColor.delete(outline);
    return [...new Map([[outline, [...silhouette]], ...cellsByColor])].map(([color, cells]) => ({
      color,
      path: pathOf(cells),
    }));
  }
}

function pathOf(cells: number[]): string {
  cells.sort((one, other) => one - other);
  let path = '';
  let run = 0;
  cells.forEach((cell, index) => {
    run++;
    if (cells[index + 1] === cell + 1) return;
    const [x, y] = [(cell % SIDE) - ORIGIN + 1 - run, Math.floor(cell / SIDE) - ORIGIN];
    path += `M${x} ${y}h${run}v1h-${run}z`;
    run = 0;
  });
  return path;
}
