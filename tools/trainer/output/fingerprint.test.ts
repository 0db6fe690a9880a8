import { getMovement } from '../movements';
import { fingerprintClip, fingerprintThumbnail } from './fingerprint';

const squat = getMovement('squat');

describe('fingerprintClip', () => {
  test('changes with the pose', () => {
    expect(fingerprintClip({ ...squat, base: { ...squat.base, neckRotation: 5 } })).not.toBe(fingerprintClip(squat));
  });

  test('changes with the camera', () => {
    expect(fingerprintClip({ ...squat, camera: { azimuth: 1, elevation: 2 } })).not.toBe(fingerprintClip(squat));
  });

  test('ignores the poster time', () => {
    expect(fingerprintClip({ ...squat, posterTime: 0 })).toBe(fingerprintClip(squat));
  });
});

test('fingerprintThumbnail changes with the poster time', () => {
  expect(fingerprintThumbnail({ ...squat, posterTime: 0 })).not.toBe(fingerprintThumbnail(squat));
});

test('fingerprintThumbnail changes with the poster framing', () => {
  expect(fingerprintThumbnail({ ...squat, posterFraming: 'lowerLegs' })).not.toBe(fingerprintThumbnail(squat));
});
