// All that a handler needs from outside. An entry point builds it; tests build their own.
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { LanguageModel } from './agent/model/client';
import type { PushSender } from './push/sender';
import type { Mailer } from './signIn/mailer';
import type { WhatsAppApi } from './whatsapp/api';

export interface Server {
  db: Firestore;
  auth: Auth;
  now(): Date;
  mailer: Mailer;
  whatsapp: WhatsAppApi;
  push: PushSender;
  /** Null when the agent runs on its built-in understanding alone. */
  model: LanguageModel | null;
  secrets: {
    /** Keys every HMAC that we store. Changing it would split every customer's thread. */
    hashKey: string;
    whatsappAppSecret: string;
    whatsappVerifyToken: string;
  };
  /** What the console needs to sign in with Firebase. None of it is secret. */
  region: string;
  authOrigins: string[];
  projectId: string;
  webApiKey: string;
  /** The folder that holds the built console and widget. */
  webFolder: string;
}
