import type { Server } from '../../src/services';
import type { PhotoServices } from '../../src/services/photos';

export function createPhotoStandIns(server: Server): PhotoServices {
  return {};
}
