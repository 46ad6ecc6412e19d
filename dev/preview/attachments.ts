import type { Server } from '../../src/services';
import type { AttachmentServices } from '../../src/services/attachments';

export function createAttachmentStandIns(server: Server): AttachmentServices {
  return {};
}
