import { SEATED, SEAT_Z, defineHold, placeHandOnSeatEdge, type Movement } from '../authoring';

export const STRETCHING_SEATED: Record<string, Movement> = {
  'side-neck-stretch': defineHold(SEATED, {
    camera: { azimuth: -10, elevation: 5, framing: 'upperBody' },
    base: { handR: placeHandOnSeatEdge(SEAT_Z), scapulaElevationR: -4 },
    entry: { neckSideBend: 30, scapulaElevationR: -6 },
  }),
};
