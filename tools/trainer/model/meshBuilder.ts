import { clamp } from '../math/scalar';
import { addScaled, readTriple, type Triple } from '../math/vector';
import { computeNormal, type Field } from '../sculpting/field';
import { simplifySurface } from '../sculpting/simplifySurface';
import { splitSurface } from '../sculpting/splitSurface';
import type { Surface } from '../sculpting/surface';
import { extractSurface, type SamplingVolume } from '../sculpting/surfaceNets';
import { MATERIAL_NAMES, type MaterialName } from './materials';
import type { Mesh } from './mesh';

/** Where `field` is negative the surface takes `material`, or is removed if that is null. */
export interface Region {
  material: MaterialName | null;
  field: Field;
}

interface SurfaceOptions {
  field: Field;
  /** Supplies the normals instead of `field`. Parts that share it show no seam where they intersect. */
  shadingField?: Field;
  material: MaterialName;
  /** Applied in order. */
  regions?: Region[];
  /** A neighbouring shape that darkens this one where they meet. */
  occluder?: Field;
  /** Extrudes open edges inwards by this distance, which gives cloth a thickness. */
  rimDepth?: number;
  /** Adds a copy on the -X side. */
  isMirrored?: boolean;
}

export interface Part extends SurfaceOptions {
  volume: SamplingVolume;
  triangleCount: number;
}

interface Triangle {
  corners: Triple;
  material: MaterialName;
}

const CREASE_PROBE_DISTANCES = [0.004, 0.009, 0.018];
/** A probe counts as unoccluded when it is at least this share of its distance from every surface. */
const OPEN_DISTANCE_SHARE = 0.85;
const CREASE_OCCLUSION = 0.75;
const RIM_OPENNESS = 0.3;

function measureOpenness({ field, occluder }: SurfaceOptions, point: Triple, normal: Triple): number {
  let occlusion = 0;
  for (const distance of CREASE_PROBE_DISTANCES) {
    const probe = addScaled(point, normal, distance);
    occlusion += clamp(OPEN_DISTANCE_SHARE - Math.min(field(...probe), occluder?.(...probe) ?? Infinity) / distance);
  }
  return 1 - (CREASE_OCCLUSION * occlusion) / CREASE_PROBE_DISTANCES.length;
}

function applyRegions(source: Surface, options: SurfaceOptions): { positions: number[]; triangles: Triangle[] } {
  let surface = source;
  let materials = new Array<MaterialName | null>(surface.indices.length / 3).fill(options.material);
  for (const region of options.regions ?? []) {
    const split = splitSurface(surface, region.field);
    const previous = materials;
    materials = split.origins.map(({ triangle, isInside }) => (isInside ? region.material : previous[triangle]!));
    surface = split.surface;
  }
  const triangles = materials.flatMap((material, index) =>
    material ? [{ material, corners: readTriple(surface.indices, index) }] : [],
  );
  return { positions: surface.positions, triangles };
}

function findOpenEdges(triangles: Triangle[]): { start: number; end: number; material: MaterialName }[] {
  const edges = triangles.flatMap(({ corners, material }) =>
    corners.map((start, index) => ({ start, end: corners[(index + 1) % 3]!, material })),
  );
  const keys = new Set(edges.map(({ start, end }) => `${start}/${end}`));
  return edges.filter(({ start, end }) => !keys.has(`${end}/${start}`));
}

export class MeshBuilder {
  private readonly positions: number[] = [];
  private readonly normals: number[] = [];
  private readonly openness: number[] = [];
  private readonly materials: number[] = [];
  private readonly welds: number[] = [];
  private readonly indices: number[] = [];
  private readonly rimIndices: number[] = [];

  get vertexCount(): number {
    return this.materials.length;
  }

  async addPart(part: Part): Promise<void> {
    this.addSurface(
      await simplifySurface(extractSurface(part.field, part.volume), part.field, part.triangleCount),
      part,
    );
  }

  addSurface(surface: Surface, options: SurfaceOptions): void {
    const { positions, triangles } = applyRegions(surface, options);
    for (const signX of options.isMirrored ? [1, -1] : [1]) {
      const getVertex = this.createVertexSource(positions, options, signX);
      const orientTriangle = (corners: number[]) => (signX > 0 ? corners : corners.reverse());
      for (const { corners, material } of triangles) {
        this.indices.push(...orientTriangle(corners.map((corner) => getVertex(corner, material, 0))));
      }
      if (!options.rimDepth) continue;
      for (const { start, end, material } of findOpenEdges(triangles)) {
        const outerEnd = getVertex(end, material, 0);
        const innerStart = getVertex(start, material, options.rimDepth);
        this.rimIndices.push(
          ...orientTriangle([outerEnd, getVertex(start, material, 0), innerStart]),
          ...orientTriangle([outerEnd, innerStart, getVertex(end, material, options.rimDepth)]),
        );
      }
    }
  }

  build(): Mesh {
    return {
      positions: Float32Array.from(this.positions),
      normals: Float32Array.from(this.normals),
      openness: Float32Array.from(this.openness),
      materials: Uint8Array.from(this.materials),
      welds: Uint32Array.from(this.welds),
      indices: Uint32Array.from(this.indices.concat(this.rimIndices)),
      rimStart: this.indices.length,
    };
  }

  /** Returns a function that adds one mesh vertex per distinct source vertex, material and inset. */
  private createVertexSource(sourcePositions: number[], options: SurfaceOptions, signX: number) {
    const vertexByKey = new Map<string, number>();
    const weldBySource = new Map<number, number>();
    return (source: number, material: MaterialName, inset: number): number => {
      const key = `${source}/${material}/${inset}`;
      const existing = vertexByKey.get(key);
      if (existing !== undefined) return existing;
      const vertex = this.vertexCount;
      vertexByKey.set(key, vertex);
      if (!weldBySource.has(source)) weldBySource.set(source, vertex);
      const point = readTriple(sourcePositions, source);
      const normal = computeNormal(options.shadingField ?? options.field, point);
      const [x, y, z] = addScaled(point, normal, -inset);
      this.positions.push(x * signX, y, z);
      this.normals.push(normal[0] * signX, normal[1], normal[2]);
      this.openness.push(inset > 0 ? RIM_OPENNESS : measureOpenness(options, point, normal));
      this.materials.push(MATERIAL_NAMES.indexOf(material));
      this.welds.push(weldBySource.get(source)!);
      return vertex;
    };
  }
}

export async function buildMesh(parts: Part[]): Promise<Mesh> {
  const builder = new MeshBuilder();
  for (const part of parts) await builder.addPart(part);
  return builder.build();
}
