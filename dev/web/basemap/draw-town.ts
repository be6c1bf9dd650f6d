import { COUNTRYSIDE_RADIUS_M, type Scene } from './scene';
import { BATCH_SIZE_M, type PathBatch, TOWN_PATHS } from './town-paths';

/** In drawing order. Widths apply at zoom 15 and grow more slowly than the map's scale. */
const STREET_STYLES = [
  { kind: 'path', color: 'path', widthPx: 1.8, minZoom: 11.5 },
  { kind: 'residential', color: 'street', widthPx: 4, minZoom: 11.2 },
  { kind: 'riverside', color: 'street', widthPx: 6, minZoom: 10.5 },
  { kind: 'main', color: 'mainStreet', widthPx: 8.5, minZoom: 9 },
] as const;

const STREET_GROWTH_PER_ZOOM = 1.6;
const SHADOW_MIN_ZOOM = 15.2;
const SHADOW_LENGTH_M = 1.4;

/** Runs draw with an opacity that rises from 0 at minZoom to 1 one zoom level later. */
function drawFromZoom(
  { context, zoom }: Scene,
  minZoom: number,
  draw: () => void,
) {
  if (zoom > minZoom) {
    context.save();
    context.globalAlpha = Math.min(zoom - minZoom, 1);
    draw();
    context.restore();
  }
}

function fillPaths({ context }: Scene, paths: Path2D[], color: string) {
  context.fillStyle = color;
  paths.forEach(path => context.fill(path));
}

function strokePaths(
  { context, pixelsPerMetre }: Scene,
  paths: Path2D[],
  color: string,
  widthPx: number,
) {
  context.strokeStyle = color;
  context.lineWidth = widthPx / pixelsPerMetre;
  paths.forEach(path => context.stroke(path));
}

function fillBatches(scene: Scene, batches: PathBatch[], colors: string[]) {
  const marginPx = 2 * BATCH_SIZE_M * scene.pixelsPerMetre;
  for (const { center, colorIndex, path } of batches) {
    if (scene.isInView(center, marginPx)) {
      fillPaths(scene, [path], colors[colorIndex % colors.length]!);
    }
  }
}

function drawBuildings(scene: Scene) {
  const { context, palette } = scene;
  drawFromZoom(scene, SHADOW_MIN_ZOOM, () => {
    context.translate(SHADOW_LENGTH_M, -SHADOW_LENGTH_M);
    fillBatches(scene, TOWN_PATHS.buildings, [palette.buildingShadow]);
  });
  drawFromZoom(scene, palette.detailMinZoom, () =>
    fillBatches(scene, TOWN_PATHS.buildings, palette.buildings),
  );
}

function drawRailway(scene: Scene) {
  const { context, palette, pixelsPerMetre } = scene;
  drawFromZoom(scene, 11, () =>
    strokePaths(scene, [TOWN_PATHS.railway], palette.railway, 1.2),
  );
  drawFromZoom(scene, 13, () => {
    context.lineCap = 'butt';
    context.setLineDash([1 / pixelsPerMetre, 9 / pixelsPerMetre]);
    strokePaths(scene, [TOWN_PATHS.railway], palette.railway, 5);
  });
}

function drawStreets(scene: Scene) {
  const { palette, zoom } = scene;
  const scale = STREET_GROWTH_PER_ZOOM ** (zoom - 15);
  // All casings come first, so that junctions stay open.
  drawFromZoom(scene, 13, () => {
    for (const { kind, widthPx } of STREET_STYLES) {
      strokePaths(
        scene,
        TOWN_PATHS.streets[kind],
        palette.streetCasing,
        widthPx * scale + 1.4,
      );
    }
  });
  for (const { kind, color, widthPx, minZoom } of STREET_STYLES) {
    drawFromZoom(scene, minZoom, () =>
      strokePaths(
        scene,
        TOWN_PATHS.streets[kind],
        palette[color],
        widthPx * scale,
      ),
    );
  }
}

/** Blends the edge of the countryside into plain land. */
function fadeEdges({ context, palette }: Scene) {
  const radiusM = COUNTRYSIDE_RADIUS_M;
  const gradient = context.createRadialGradient(
    0,
    0,
    0.84 * radiusM,
    0,
    0,
    radiusM,
  );
  gradient.addColorStop(0, `${palette.land}00`);
  gradient.addColorStop(1, palette.land);
  context.fillStyle = gradient;
  context.fillRect(-2 * radiusM, -2 * radiusM, 4 * radiusM, 4 * radiusM);
}

export function drawTown(scene: Scene): void {
  const { context, palette, pixelsPerMetre } = scene;
  const origin = scene.projectPoint({ x: 0, y: 0 });
  context.save();
  context.transform(pixelsPerMetre, 0, 0, -pixelsPerMetre, origin.x, origin.y);
  context.lineCap = 'round';
  context.lineJoin = 'round';

  fillBatches(scene, TOWN_PATHS.fields, palette.fields);
  fillPaths(scene, [TOWN_PATHS.woods], palette.woods);
  fillPaths(scene, [TOWN_PATHS.builtUp], palette.builtUp);
  fillPaths(scene, [TOWN_PATHS.parks], palette.park);
  drawFromZoom(scene, palette.detailMinZoom + 1, () =>
    fillBatches(scene, TOWN_PATHS.trees, palette.trees),
  );
  strokePaths(scene, TOWN_PATHS.waters, palette.shore, 5 * pixelsPerMetre);
  fillPaths(scene, TOWN_PATHS.waters, palette.water);
  drawBuildings(scene);
  drawRailway(scene);
  drawStreets(scene);
  fadeEdges(scene);
  context.restore();
}
