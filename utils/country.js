// Point in polygon over the bundled borders. scripts/build-countries.js writes them, in the order in which to try them.

// Only the edges that reach a point's band of latitude can cross its ray.
const BAND_UNITS = 1000;

let borders = null;
const bandsByShape = new Map();

/** The edges of a shape, holes included, as `[x1, y1, x2, y2, …]` by band. Rings are stored as steps from point to point. */
function indexEdges({ rings }) {
  const bands = new Map();
  for (const steps of rings) {
    let [x, y] = steps;
    for (let at = 2; at < steps.length; at += 2) {
      const nextX = x + steps[at];
      const nextY = y + steps[at + 1];
      const lastBand = Math.floor(Math.max(y, nextY) / BAND_UNITS);
      for (let band = Math.floor(Math.min(y, nextY) / BAND_UNITS); band <= lastBand; band += 1) {
        if (!bands.has(band)) bands.set(band, []);
        bands.get(band).push(x, y, nextX, nextY);
      }
      x = nextX;
      y = nextY;
    }
  }
  return bands;
}

function contains(shape, x, y) {
  const { bounds } = shape;
  if (x < bounds[0] || y < bounds[1] || x > bounds[2] || y > bounds[3]) return false;
  if (!bandsByShape.has(shape)) bandsByShape.set(shape, indexEdges(shape));

  const edges = bandsByShape.get(shape).get(Math.floor(y / BAND_UNITS)) ?? [];
  let isInside = false;
  for (let at = 0; at < edges.length; at += 4) {
    const fromY = edges[at + 1];
    const toY = edges[at + 3];
    if (fromY > y === toY > y) continue;
    if (x < edges[at] + ((y - fromY) * (edges[at + 2] - edges[at])) / (toY - fromY)) isInside = !isInside;
  }
  return isInside;
}

const shapesByCell = new Map();

/** The shapes whose bounds touch a square degree. The places of a list mostly share a few squares. */
function shapesAround(south, west) {
  const cell = south * 1000 + west;
  if (!shapesByCell.has(cell)) {
    const { shapes, unitsPerDegree: size } = borders;
    const [x, y] = [west * size, south * size];
    const touches = ({ bounds }) => bounds[0] <= x + size && bounds[1] <= y + size && bounds[2] >= x && bounds[3] >= y;
    shapesByCell.set(cell, shapes.filter(touches));
  }
  return shapesByCell.get(cell);
}

/** The ISO code of the country at a point, territorial waters included, or null on the open sea. */
export function countryAt(latitude, longitude) {
  // Loaded on first use: only an import needs the polygons, and a background wake has no time for them.
  borders ??= require('../assets/countries.json');
  const x = longitude * borders.unitsPerDegree;
  const y = latitude * borders.unitsPerDegree;
  return shapesAround(Math.floor(latitude), Math.floor(longitude)).find((shape) => contains(shape, x, y))?.code ?? null;
}
