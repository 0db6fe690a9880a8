/** Triangles with the attributes that lighting needs. Positions and normals pack three numbers per vertex. */
export interface Mesh {
  positions: Float32Array;
  normals: Float32Array;
  /** Share of ambient light that the mesh's own creases let through. */
  openness: Float32Array;
  /** Indices into `MATERIAL_NAMES`. */
  materials: Uint8Array;
  /** A vertex is duplicated at a material boundary; this maps every copy to the first. */
  welds: Uint32Array;
  indices: Uint32Array;
  /** The indices from here on are the inward rims of open edges, which do not contribute to normals. */
  rimStart: number;
}
