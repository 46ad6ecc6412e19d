// Sizes that the phone, the widget and the server agree on. It imports nothing, so that the
// widget can use it and stay small.

const MEGABYTE = 1024 * 1024;

export const MAX_BODY_LENGTH = 4096;

/** The largest file that is copied from a customer. */
export const MAX_MEDIA_BYTES = 16 * MEGABYTE;

/** The largest photo that staff or a web visitor can upload, which is WhatsApp's limit. */
export const MAX_PHOTO_BYTES = 5 * MEGABYTE;

export const PHOTO_LONG_EDGE_PX = 2048;
