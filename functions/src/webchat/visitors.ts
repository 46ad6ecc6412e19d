// Who may use a company's web chat: pages of its allowed sites, each visitor in their own thread.
import type { Request } from 'express';
import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

import { locationSchema, tenantSchema, type Location, type Tenant } from '../../../domain/company';
import { addMs, MINUTE_MS } from '../../../domain/durations';
import { idSchema, parseDocument } from '../../../domain/fields';
import { paths, type ChatKey } from '../../../domain/paths';
import { parseInput } from '../access';
import { keyedHash } from '../hashing';
import type { Server } from '../server';
import { callerAddress } from '../throttle';

/** An allowed site is remembered for this long, so that a poll need not read the company. */
const SITE_MEMORY_MS = MINUTE_MS;

const showroomSchema = z.object({ tenantId: idSchema, locationId: idSchema });

interface Showroom {
  tenant: Tenant;
  location: Location;
}

export interface Visitor {
  chat: ChatKey;
  location: Location;
  networkAddress: string;
}

interface Gate {
  /** Reads the company afresh. */
  admitSite: (request: Request) => Promise<Tenant>;
  admitVisitor: (request: Request) => Promise<Visitor>;
}

export function createGate(server: Server): Gate {
  const remembered = new Map<string, { location: Location; until: Date }>();

  async function allowedLocation(request: Request): Promise<Location> {
    const { tenantId, locationId } = request.params;
    const key = JSON.stringify([tenantId, locationId, request.header('origin')]);
    const known = remembered.get(key);
    if (known && known.until > server.now()) return known.location;

    const { location } = await requireAllowedSite(server, request);
    remembered.set(key, { location, until: addMs(server.now(), SITE_MEMORY_MS) });
    return location;
  }

  return {
    admitSite: async (request) => (await requireAllowedSite(server, request)).tenant,

    /** No request names a thread: it follows from the secret, which we never store. */
    admitVisitor: async (request) => {
      const secret = request.header('authorization')?.match(/^Bearer ([0-9a-f]{64})$/)?.[1];
      if (!secret) throw new HttpsError('unauthenticated', "The visitor's secret is missing.");
      const location = await allowedLocation(request);
      const { tenantId } = location;
      const conversationId = keyedHash(server, 'webchat', tenantId, location.id, secret);
      return {
        chat: { tenantId, conversationId },
        location,
        networkAddress: callerAddress(request),
      };
    },
  };
}

async function requireAllowedSite(server: Server, request: Request): Promise<Showroom> {
  const { tenantId, locationId } = parseInput(showroomSchema, request.params);
  const [company, showroom] = await Promise.all([
    server.db.doc(paths.tenant(tenantId)).get(),
    server.db.doc(paths.location(tenantId, locationId)).get(),
  ]);
  if (!company.exists || !showroom.exists) {
    throw new HttpsError('not-found', 'There is no such company or location.');
  }
  const tenant = parseDocument(tenantSchema, company);
  if (!tenant.allowedSites.some((site) => site === request.header('origin'))) {
    throw new HttpsError(
      'permission-denied',
      "This site is not among the company's allowed sites.",
    );
  }
  return { tenant, location: parseDocument(locationSchema, showroom) };
}
