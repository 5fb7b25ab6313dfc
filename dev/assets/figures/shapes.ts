export type Vertex = readonly [x: number, y: number];
export type StrokeVertex = readonly [x: number, y: number, width: number];
export type Polygon = Vertex[];

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const sampleSpacing = 5;
const capStepCount = 12;

/** Samples a Catmull-Rom spline between `b` and `c`, excluding `c`. Extra dimensions interpolate too. */
function sampleSpan(...[a, b, c, d]: (readonly number[])[]): number[][] {
  const [before, length, after] = [
    [a, b],
    [b, c],
    [c, d],
  ].map(([from, to]) => Math.hypot(to[0] - from[0], to[1] - from[1]));
  const stepCount = length === 0 ? 0 : Math.min(Math.ceil(length / sampleSpacing) + 1, 10);
  return Array.from({ length: stepCount }, (_, step) => {
    const t = step / stepCount;
    return b.map((start, axis) => {
      const startSlope = ((c[axis] - a[axis]) * length) / (before + length);
      const endSlope = ((d[axis] - start) * length) / (length + after);
      return (
        start +
        (c[axis] - start) * t * t * (3 - 2 * t) +
        t * (1 - t) * (startSlope * (1 - t) - endSlope * t)
      );
    });
  });
}

/** Returns a smooth closed outline. A repeated vertex makes a corner. */
export function buildOutline(vertices: Vertex[]): Polygon {
  return vertices
    .flatMap((_, index) =>
      sampleSpan(...[0, 1, 2, 3].map(offset => vertices[(index + offset) % vertices.length])),
    )
    .map(([x, y]) => [x, y]);
}

export function buildEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): Polygon {
  const vertexCount = Math.ceil(8 + radiusX);
  return Array.from({ length: vertexCount }, (_, index) => {
    const angle = (index / vertexCount) * 2 * Math.PI;
    return [x + Math.cos(angle) * radiusX, y + Math.sin(angle) * radiusY];
  });
}

/** Returns the outline of a smooth stroke with varying width and round caps. */
export function buildStroke(vertices: StrokeVertex[]): Polygon {
  const last = vertices[vertices.length - 1];
  const samples = [
    ...vertices
      .slice(0, -1)
      .flatMap((vertex, index) =>
        sampleSpan(
          vertices[index - 1] ?? vertex,
          vertex,
          vertices[index + 1],
          vertices[index + 2] ?? last,
        ),
      ),
    last,
  ];
  const outline: Polygon = [];
  for (const side of [samples, [...samples].reverse()]) {
    side.forEach((sample, index) => {
      const from = side[Math.max(index - 1, 0)];
      const to = side[Math.min(index + 1, side.length - 1)];
      const normalAngle = Math.atan2(to[1] - from[1], to[0] - from[0]) - Math.PI / 2;
      const radius = sample[2] / 2;
      const isCap = index === side.length - 1 && radius > 1;
      for (let step = 0; step < (isCap ? capStepCount : 1); step++) {
        const angle = normalAngle + (step * Math.PI) / capStepCount;
        outline.push([sample[0] + Math.cos(angle) * radius, sample[1] + Math.sin(angle) * radius]);
      }
    });
  }
  return outline;
}

/**
 * Parses one of three notations:
 * - `x y, x y!, …`: a closed outline, in which `!` marks a corner;
 * - `x y width, x y width, …`: a stroke;
 * - `x y diameter`: a disc.
 */
export function parseShape(notation: string): Polygon {
  const rows = notation.split(', ').flatMap(text => {
    const values = text.split(' ').map(parseFloat);
    return text.endsWith('!') ? [values, values] : [values];
  });
  if (rows.some(row => row.length !== rows[0].length || row.some(Number.isNaN))) {
    throw new Error(`Invalid shape notation "${notation}"`);
  }
  if (rows.length === 1) {
    return buildEllipse(rows[0][0], rows[0][1], rows[0][2] / 2);
  }
  return rows[0].length === 2
    ? buildOutline(rows.map(([x, y]) => [x, y]))
    : buildStroke(rows.map(([x, y, width]) => [x, y, width]));
}

export function getBounds(polygons: Polygon[]): Bounds {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const polygon of polygons) {
    for (const [x, y] of polygon) {
      bounds.left = Math.min(bounds.left, x);
      bounds.top = Math.min(bounds.top, y);
      bounds.right = Math.max(bounds.right, x);
      bounds.bottom = Math.max(bounds.bottom, y);
    }
  }
  return bounds;
}

/** Omits each vertex that lies within `tolerance` of the line between its neighbours. */
function simplifyPolygon(polygon: Polygon, tolerance: number): Polygon {
  const simplified = [polygon[0]];
  for (let index = 1; index < polygon.length; index++) {
    const previous = simplified[simplified.length - 1];
    const vertex = polygon[index];
    const next = polygon[(index + 1) % polygon.length];
    const dx = next[0] - previous[0];
    const dy = next[1] - previous[1];
    const crossProduct = dx * (vertex[1] - previous[1]) - dy * (vertex[0] - previous[0]);
    const isTip =
      (vertex[0] - previous[0]) * (next[0] - vertex[0]) +
        (vertex[1] - previous[1]) * (next[1] - vertex[1]) <=
      0;
    if (isTip || Math.abs(crossProduct) > tolerance * Math.sqrt(dx * dx + dy * dy)) {
      simplified.push(vertex);
    }
  }
  return simplified;
}

/** Returns SVG path data. All polygons get the same winding, so the nonzero fill rule unites them. */
export function formatPath(polygons: Polygon[], tolerance = 0.1): string {
  return polygons
    .map(polygon => simplifyPolygon(polygon, tolerance))
    .map(polygon => {
      const signedArea = polygon.reduce((sum, a, index) => {
        const b = polygon[(index + 1) % polygon.length];
        return sum + a[0] * b[1] - b[0] * a[1];
      }, 0);
      const pairs = polygon.map(
        ([x, y]) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`,
      );
      return `M${(signedArea > 0 ? pairs : pairs.reverse()).join('L')}Z`;
    })
    .join('');
}
