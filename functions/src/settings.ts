// The operator's settings, and the real adapters that are built from them.
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getMessaging } from 'firebase-admin/messaging';
import { join } from 'node:path';
import { z } from 'zod';

import { orNull } from '../../domain/fields';
import { createLanguageModel } from './agent/model/client';
import { apnsSettingsSchema } from './push/apns';
import { createPushSender } from './push/sender';
import type { Server } from './server';
import { createSmtpMailer } from './signIn/mailer';
import { createWhatsAppApi } from './whatsapp/api';

const settingsSchema = z.object({
  projectId: z.string().min(1),
  region: z.string().min(1),
  authOrigins: z
    .array(z.url())
    .default(['https://identitytoolkit.googleapis.com', 'https://securetoken.googleapis.com']),
  webApiKey: z.string().min(1),
  hashKey: z.string().min(32),
  smtp: z.object({ url: z.url({ protocol: /^smtps?$/ }), from: z.string().min(1) }),
  whatsapp: z.object({
    appSecret: z.string().min(1),
    verifyToken: z.string().min(1),
    baseUrl: z.url().default('https://graph.facebook.com'),
    version: z.string().default('v26.0'),
  }),
  apns: orNull(apnsSettingsSchema),
  model: orNull(
    z.object({
      url: z.url(),
      name: z.string().min(1),
      apiKey: orNull(z.string()),
      extraBody: z.record(z.string(), z.unknown()).default({}),
    }),
  ),
});

export function createServer(operatorSettings: unknown): Server {
  const parsed = settingsSchema.safeParse(operatorSettings);
  if (!parsed.success) {
    throw new Error(`MIFTAH_SETTINGS is incomplete.\n${z.prettifyError(parsed.error)}`);
  }
  const { hashKey, smtp, whatsapp, apns, model, ...firebaseProject } = parsed.data;
  return {
    db: getFirestore(),
    auth: getAuth(),
    now: () => new Date(),
    mailer: createSmtpMailer(smtp),
    whatsapp: createWhatsAppApi(whatsapp),
    push: createPushSender(getMessaging(), apns),
    model: model && createLanguageModel(model),
    secrets: {
      hashKey,
      whatsappAppSecret: whatsapp.appSecret,
      whatsappVerifyToken: whatsapp.verifyToken,
    },
    ...firebaseProject,
    webFolder: join(__dirname, 'web'),
  };
}
