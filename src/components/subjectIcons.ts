// The icon that stands for each kind of message, priority and outcome, wherever it shows.

export const KIND_ICONS = {
  image: 'image-outline',
  sticker: 'happy-outline',
  audio: 'mic-outline',
  video: 'videocam-outline',
  document: 'document-text-outline',
  place: 'location-outline',
  unsupported: 'help-circle-outline',
  deleted: 'ban-outline',
} as const;

/** High and urgent differ in shape too, for those who cannot tell the two colours apart. */
export const PRIORITY_FLAGS = {
  normal: { name: 'flag-outline', tone: 'faint' },
  high: { name: 'flag-outline', tone: 'accent' },
  urgent: { name: 'flag', tone: 'danger' },
} as const;

export const OUTCOME_ICONS = {
  lead: 'person-add-outline',
  appointment: 'calendar-outline',
  valuation: 'car-outline',
} as const;
