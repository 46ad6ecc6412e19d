import { createVoiceStore } from '../stores/voiceStore';
import { perSession } from './useSession';

export const useVoiceStore = perSession((_session, { attachments }) =>
  createVoiceStore(attachments),
);
