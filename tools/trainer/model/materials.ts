export interface Material {
  /** sRGB albedo. */
  color: string;
  /** Strength and exponent of the Blinn-Phong highlight. */
  specular: number;
  shininess: number;
  /** Warmth that replaces missing light, as under skin. */
  scatter: number;
  /** Strength of the light at grazing angles. */
  sheen: number;
  /** Share of flat lighting. */
  unlit: number;
}

function defineMaterial(color: string, overrides: Partial<Material> = {}): Material {
  return { color, specular: 0, shininess: 1, scatter: 0, sheen: 0, unlit: 0, ...overrides };
}

export const MATERIALS = {
  skin: defineMaterial('#DFA584', { specular: 0.05, shininess: 18, scatter: 1, sheen: 0.5 }),
  shirt: defineMaterial('#3FD2AC', { specular: 0.01, shininess: 6, sheen: 0.8 }),
  shirtTrim: defineMaterial('#26AD8D', { sheen: 0.6 }),
  leggings: defineMaterial('#435A88', { specular: 0.05, shininess: 12, sheen: 0.8 }),
  stripe: defineMaterial('#8FA5D4', { sheen: 0.6 }),
  hair: defineMaterial('#40281F', { specular: 0.075, shininess: 26, sheen: 0.5 }),
  hairTie: defineMaterial('#3FD2AC'),
  sock: defineMaterial('#F4F6FA', { unlit: 0.1 }),
  shoe: defineMaterial('#EEF1F5', { sheen: 0.3, unlit: 0.06 }),
  sole: defineMaterial('#3FD2AC'),
  lace: defineMaterial('#B9C4D8'),
  lash: defineMaterial('#24140F'),
  brow: defineMaterial('#4A2C20'),
  iris: defineMaterial('#5A3420'),
  sclera: defineMaterial('#F0E6E0', { unlit: 0.15 }),
  catchlight: defineMaterial('#FFFFFF', { unlit: 1 }),
  lip: defineMaterial('#D27468', { specular: 0.05, shininess: 30, scatter: 1 }),
  mouth: defineMaterial('#8E3F3A'),
  mat: defineMaterial('#A9B8D6'),
  wood: defineMaterial('#DDB083', { specular: 0.03, shininess: 14, unlit: 0.08 }),
  paleWood: defineMaterial('#EBD3B2', { specular: 0.02, shininess: 10, unlit: 0.12 }),
  towel: defineMaterial('#F4CD7A', { unlit: 0.1 }),
  towelStripe: defineMaterial('#FFFFFF', { unlit: 0.1 }),
};

export type MaterialName = keyof typeof MATERIALS;

/** A mesh stores a material as its index in this list. */
export const MATERIAL_NAMES = Object.keys(MATERIALS) as MaterialName[];
