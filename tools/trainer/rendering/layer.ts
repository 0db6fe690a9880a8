import { Color } from 'three';
import { lerp } from '../math/scalar';
import { MATERIAL_NAMES, MATERIALS } from '../model/materials';
import type { Mesh } from '../model/mesh';
import type { ShadedTriangles } from './rasterizer';
import { projectPositions, type View } from './view';

/** Creases hold back this share of the direct light that they hold back of the ambient light. */
const CREASE_SHADOW = 0.7;
const MIN_DOUBLE_AREA = 1e-7;

/** A mesh with the per-vertex buffers of one scene. */
export class Layer {
  /** In world space. */
  readonly positions: Float32Array;
  readonly normals: Float32Array;
  readonly screen: Float32Array;
  /** Linear RGB. */
  readonly albedo: Float32Array;
  readonly colors: Float32Array;
  /** Shares of ambient and key light that reach a vertex, without the figure's shadow and with it. */
  readonly staticAmbient: Float32Array;
  readonly staticDirect: Float32Array;
  readonly ambient: Float32Array;
  readonly direct: Float32Array;
  /** Set by `project`: the vertices of front-facing triangles in the frame. Only these are lit. */
  visibleVertices = new Uint32Array(0);

  private readonly indexBuffer: Uint32Array;
  private readonly vertexBuffer: Uint32Array<ArrayBuffer>;
  private readonly visibility: Uint8Array;
  private indexCount = 0;

  constructor(readonly mesh: Mesh) {
    const vertexCount = mesh.materials.length;
    const palette = MATERIAL_NAMES.map((name) => new Color(MATERIALS[name].color));
    this.positions = mesh.positions.slice();
    this.normals = mesh.normals.slice();
    this.screen = new Float32Array(vertexCount * 3);
    this.colors = new Float32Array(vertexCount * 3);
    this.albedo = new Float32Array(vertexCount * 3);
    mesh.materials.forEach((material, vertex) => palette[material]!.toArray(this.albedo, vertex * 3));
    this.staticAmbient = mesh.openness.slice();
    this.staticDirect = mesh.openness.map((openness) => lerp(1, openness, CREASE_SHADOW));
    this.ambient = this.staticAmbient.slice();
    this.direct = this.staticDirect.slice();
    this.indexBuffer = new Uint32Array(mesh.indices.length);
    this.vertexBuffer = new Uint32Array(vertexCount);
    this.visibility = new Uint8Array(vertexCount);
  }

  get visibleTriangles(): ShadedTriangles {
    return { screen: this.screen, colors: this.colors, indices: this.indexBuffer.subarray(0, this.indexCount) };
  }

  project(view: View, size: number): void {
    const { screen, visibility, indexBuffer, vertexBuffer } = this;
    const { indices } = this.mesh;
    projectPositions(this, view, size);
    visibility.fill(0);
    let indexCount = 0;
    for (let offset = 0; offset < indices.length; offset += 3) {
      const first = indices[offset]! * 3;
      const second = indices[offset + 1]! * 3;
      const third = indices[offset + 2]! * 3;
      const firstY = screen[first + 1]!;
      const secondY = screen[second + 1]!;
      const thirdY = screen[third + 1]!;
      const doubleArea =
        (screen[third]! - screen[first]!) * (secondY - firstY) - (screen[second]! - screen[first]!) * (thirdY - firstY);
      if (doubleArea < MIN_DOUBLE_AREA) continue;
      if ((firstY < 0 && secondY < 0 && thirdY < 0) || (firstY > size && secondY > size && thirdY > size)) continue;
      for (let corner = offset; corner < offset + 3; corner++) {
        indexBuffer[indexCount++] = indices[corner]!;
        visibility[indices[corner]!] = 1;
      }
    }
    let vertexCount = 0;
    for (let vertex = 0; vertex < visibility.length; vertex++) {
      vertexBuffer[vertexCount] = vertex;
      vertexCount += visibility[vertex]!;
    }
    this.indexCount = indexCount;
    this.visibleVertices = vertexBuffer.subarray(0, vertexCount);
  }
}
