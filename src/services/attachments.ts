export type AttachmentServices = Record<string, never>;
