import {
  findNearestItem,
  measurePlanarDistanceM,
  type TownPoint,
} from './geometry';
import { type StreetKind, STREETS } from './streets';

export type Transport = 'walk' | 'cycle' | 'drive';

type GraphNode = {
  point: TownPoint;
  edges: { target: GraphNode; kind: StreetKind; lengthM: number }[];
};

/** Maps each node to the next one on its cheapest path to the root. */
type PathTree = Map<GraphNode, { cost: number; next: GraphNode | null }>;

const COST_PER_METRE: Record<Transport, Record<StreetKind, number>> = {
  walk: { main: 0.9, riverside: 0.75, residential: 1, path: 0.7 },
  cycle: { main: 0.75, riverside: 0.6, residential: 1, path: 0.8 },
  drive: { main: 0.5, riverside: 0.9, residential: 1, path: 50 },
};

function buildGraph(): GraphNode[] {
  const nodesByKey = new Map<string, GraphNode>();

  function getNode(point: TownPoint) {
    const key = `${Math.round(point.x)},${Math.round(point.y)}`;
    const node = nodesByKey.get(key) ?? { point, edges: [] };
    nodesByKey.set(key, node);
    return node;
  }

  for (const { kind, points } of STREETS) {
    const streetNodes = points.map(getNode);
    streetNodes.slice(1).forEach((node, index) => {
      const previous = streetNodes[index]!;
      const lengthM = measurePlanarDistanceM(previous.point, node.point);
      previous.edges.push({ target: node, kind, lengthM });
      node.edges.push({ target: previous, kind, lengthM });
    });
  }
  return [...nodesByKey.values()];
}

/** Queue-based Bellman-Ford, which on this small graph needs no priority queue. */
function buildPathTree(root: GraphNode, transport: Transport): PathTree {
  const tree: PathTree = new Map([[root, { cost: 0, next: null }]]);
  const queue = new Set([root]);
  for (const node of queue) {
    queue.delete(node);
    const nodeCost = tree.get(node)!.cost;
    for (const { target, kind, lengthM } of node.edges) {
      const cost = nodeCost + lengthM * COST_PER_METRE[transport][kind];
      if (cost < (tree.get(target)?.cost ?? Infinity)) {
        tree.set(target, { cost, next: node });
        queue.add(target);
      }
    }
  }
  return tree;
}

export type PathFinder = ReturnType<typeof createPathFinder>;

export function createPathFinder() {
  const mainStreetNode = buildGraph().find(
    node => node.edges[0]!.kind === 'main',
  )!;
  // Missing links isolate a few streets.
  const connectedNodes = [...buildPathTree(mainStreetNode, 'walk').keys()];
  const pathsByKey = new Map<string, TownPoint[]>();

  function computePath(from: TownPoint, to: TownPoint, transport: Transport) {
    const tree = buildPathTree(findNearestItem(connectedNodes, to), transport);
    const points = [from];
    let node: GraphNode | null = findNearestItem(connectedNodes, from);
    while (node) {
      points.push(node.point);
      node = tree.get(node)!.next;
    }
    return [...points, to];
  }

  /** The cheapest path along streets, including from and to themselves. */
  return function findPath(
    from: TownPoint,
    to: TownPoint,
    transport: Transport,
  ) {
    const key = JSON.stringify([from, to, transport]);
    const path = pathsByKey.get(key) ?? computePath(from, to, transport);
    pathsByKey.set(key, path);
    return path;
  };
}
