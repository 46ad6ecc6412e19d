// The operator's settings for development: the real adapters, pointed at the local stand-ins.
import { BACKEND_PORTS, LOOPBACK, PROJECT_ID, REGION } from './addresses';

export const DEV_SETTINGS = {
  projectId: PROJECT_ID,
  region: REGION,
  authOrigins: [`http://${LOOPBACK}:${BACKEND_PORTS.auth}`],
  webApiKey: 'development-api-key',
  hashKey: 'development-hash-key-that-protects-nothing',
  smtp: { url: `smtp://${LOOPBACK}:${BACKEND_PORTS.smtp}`, from: 'Miftah <codes@miftah.example>' },
  whatsapp: {
    appSecret: 'development-app-secret',
    verifyToken: 'development-verify-token',
    baseUrl: `http://${LOOPBACK}:${BACKEND_PORTS.whatsapp}`,
    version: 'v26.0',
  },
};

/** The one access token that the WhatsApp stand-in accepts. */
export const DEV_WHATSAPP_TOKEN = 'development-access-token';

/** The same secrets in the form that a `Server` holds them. */
export const DEV_SECRETS = {
  hashKey: DEV_SETTINGS.hashKey,
  whatsappAppSecret: DEV_SETTINGS.whatsapp.appSecret,
  whatsappVerifyToken: DEV_SETTINGS.whatsapp.verifyToken,
};
