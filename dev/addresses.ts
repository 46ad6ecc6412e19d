// Where each part of the development set-up listens.

export const PROJECT_ID = 'demo-miftah';
export const REGION = 'us-central1';
export const LOOPBACK = '127.0.0.1';

export const BACKEND_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  desk: 4100,
  whatsapp: 4110,
  smtp: 4125,
};

export const EXPO_PORTS = { phone: 8081, preview: 8082 };

export const DESK_URL = `http://${LOOPBACK}:${BACKEND_PORTS.desk}`;
export const PREVIEW_URL = `http://${LOOPBACK}:${EXPO_PORTS.preview}`;

/** A function answers at this address, a slash and its name. */
export const FUNCTIONS_URL = `http://${LOOPBACK}:${BACKEND_PORTS.functions}/${PROJECT_ID}/${REGION}`;
export const WEBHOOK_URL = `${FUNCTIONS_URL}/whatsappWebhook`;
export const WEB_URL = `${FUNCTIONS_URL}/web`;
