import type { Server } from '../services';
import type { PhotoServices } from '../services/photos';

export function createPhotoServices(server: Server): PhotoServices {
  return {};
}
