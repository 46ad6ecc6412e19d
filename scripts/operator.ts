// The operator's command: `npm run operator`. It acts with Google's application default credentials.
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { locationSchema, tenantSchema } from '../domain/company';
import { emailSchema } from '../domain/signIn';
import { userSchema } from '../domain/user';
import { createCompany, setPaidFeatures } from '../functions/src/admin/operator';
import type { Server } from '../functions/src/server';

const USAGE = `Usage:
  npm run operator -- create-company --project my-project \\
    --company oasis --name "Oasis Cars" \\
    --admin-name "Mona Aziz" --admin-email mona@oasis.example \\
    --location "Dubai showroom" --time-zone Asia/Dubai --country AE --currency AED

  npm run operator -- set-features --project my-project --company oasis --reactivation on`;

const targetSchema = z.object({ project: z.string().min(1), company: tenantSchema.shape.id });
const inCapitals = z.string().toUpperCase();

const createSchema = targetSchema.extend({
  name: tenantSchema.shape.name,
  'admin-name': userSchema.shape.displayName,
  'admin-email': emailSchema,
  location: locationSchema.shape.name,
  'time-zone': locationSchema.shape.timeZone,
  country: inCapitals.pipe(locationSchema.shape.country),
  currency: inCapitals.pipe(locationSchema.shape.currency),
});

const featuresSchema = targetSchema.extend({ reactivation: z.stringbool() });

function readOptions<Schema extends z.ZodObject>(schema: Schema, args: string[]): z.output<Schema> {
  const options = Object.fromEntries(
    Object.keys(schema.shape).map((name) => [name, { type: 'string' as const }]),
  );
  const { values } = parseArgs({ args, options });
  const parsed = schema.safeParse({ ...values });
  if (parsed.success) return parsed.data;

  const faults = parsed.error.issues
    .map(({ path }) => String(path[0]))
    .map((name) =>
      name in values ? `--${name} cannot be "${values[name]}".` : `--${name} is missing.`,
    );
  throw new Error([...faults, '', USAGE].join('\n'));
}

function connect(projectId: string): Pick<Server, 'db'> {
  return { db: getFirestore(initializeApp({ projectId })) };
}

async function create(args: string[]): Promise<string> {
  const options = readOptions(createSchema, args);
  const { project, company, name, location, country, currency, 'admin-email': email } = options;
  const result = await createCompany(connect(project), {
    company: { id: company, name },
    location: { name: location, timeZone: options['time-zone'], country, currency },
    administrator: { displayName: options['admin-name'], email },
  });
  return result === 'created'
    ? `${name} is ready. ${email} can now sign in to the console.`
    : `${name} already has ${email}. Nothing was changed.`;
}

async function setFeatures(args: string[]): Promise<string> {
  const { project, company, reactivation } = readOptions(featuresSchema, args);
  await setPaidFeatures(connect(project), company, { reactivation });
  return `Reactivation is ${reactivation ? 'on' : 'off'} for ${company}.`;
}

async function run([command, ...args]: string[]): Promise<string> {
  if (command === 'create-company') return create(args);
  if (command === 'set-features') return setFeatures(args);
  if (command === '--help') return USAGE;
  throw new Error(USAGE);
}

run(process.argv.slice(2)).then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
