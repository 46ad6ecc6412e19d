import type { Server } from '../services';
import type { AttachmentServices } from '../services/attachments';

export function createAttachmentServices(server: Server): AttachmentServices {
  return {};
}
