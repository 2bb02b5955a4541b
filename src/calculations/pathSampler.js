import { calculateDistanceM } from './distance';

const MAX_VERTEX_COUNT = 1000;
const INITIAL_SPACING_M = 10;

/**
 * Collects a path of at most MAX_VERTEX_COUNT evenly spaced vertices, so that drawing costs the same
 * however long the drive. At the limit the spacing doubles and the path is sampled again.
 */
export function createPathSampler() {
  let spacingM = INITIAL_SPACING_M;
  let vertices = [];

  function appendSpacedVertex(position) {
    const lastVertex = vertices[vertices.length - 1];
    if (!lastVertex || calculateDistanceM(lastVertex, position) >= spacingM) vertices.push(position);
  }

  function addPosition(position) {
    appendSpacedVertex(position);
    while (vertices.length > MAX_VERTEX_COUNT) {
      const previousVertices = vertices;
      spacingM *= 2;
      vertices = [];
      previousVertices.forEach(appendSpacedVertex);
    }
  }

  return { addPosition, getVertices: () => vertices };
}
