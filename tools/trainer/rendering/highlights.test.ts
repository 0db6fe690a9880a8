import { MATERIAL_NAMES, type MaterialName } from '../model/materials';
import { createHighlighter } from './highlights';
import { Layer } from './layer';

const LEFT_CALF = [0.15, 0.34, -0.055];

/** The change in green of one vertex on the left calf. */
function measureTint(material: MaterialName, strength: { L: number; R: number }) {
  const layer = new Layer({
    positions: Float32Array.from(LEFT_CALF),
    normals: Float32Array.of(0, 0, -1),
    openness: Float32Array.of(1),
    materials: Uint8Array.of(MATERIAL_NAMES.indexOf(material)),
    welds: Uint32Array.of(0),
    indices: new Uint32Array(0),
    rimStart: 0,
  });
  const before = layer.albedo[1]!;
  createHighlighter(layer, ['calves'])(strength);
  return layer.albedo[1]! - before;
}

describe('createHighlighter', () => {
  test('lightens the clothing over the worked area', () => {
    expect(measureTint('leggings', { L: 1, R: 0 })).toBeGreaterThan(0.1);
  });

  test('leaves the resting side unmarked', () => {
    expect(measureTint('leggings', { L: 0, R: 1 })).toBe(0);
  });

  test('never marks skin', () => {
    expect(measureTint('skin', { L: 1, R: 1 })).toBe(0);
  });
});
