// The console's one call. The company is always the caller's own, never one named in the input.
import { HttpsError } from 'firebase-functions/https';

import { adminRequestSchema, type Asked } from '../../../domain/admin/requests';
import type { User } from '../../../domain/user';
import { parseInput } from '../access';
import type { Server } from '../server';
import { allowSite, removeSite, saveAgent, saveReactivation } from './companySettings';
import { eraseCustomer } from './erase';
import { answersOf, exceptionsOf, modelsOf, putEntry, removeEntry } from './keyedLists';
import { deleteLabel, saveLabel } from './labels';
import { deleteLocation, saveLocation, saveWeeklyHours } from './locations';
import { addPerson, checkAddresses, importPeople } from './newPeople';
import { listOutcomes, markOutcomeDone } from './outcomes';
import { deactivatePerson, listPeople, restorePerson, updatePerson } from './people';
import { deleteReply, saveReply } from './savedReplies';
import { readSetUp } from './setUp';
import { syncTemplates } from './templates';
import { connectWhatsApp, disconnectWhatsApp } from './whatsappNumber';

export async function administer(server: Server, caller: User, input: unknown): Promise<unknown> {
  if (caller.role !== 'admin') {
    throw new HttpsError('permission-denied', 'Only an administrator can do this.');
  }
  const result = await handle(server, caller, parseInput(adminRequestSchema, input));
  // A callable would turn each Date into an empty object; JSON turns it into ISO text.
  return JSON.parse(JSON.stringify(result));
}

function handle(server: Server, caller: User, request: Asked<string>): Promise<object> {
  const { tenantId } = caller;
  switch (request.action) {
    case 'readSetUp':
      return readSetUp(server, caller);
    case 'listPeople':
      return listPeople(server, tenantId, request);
    case 'checkAddresses':
      return checkAddresses(server, tenantId, request.emails);
    case 'importPeople':
      return importPeople(server, tenantId, request.people);
    case 'addPerson':
      return addPerson(server, tenantId, request.person);
    case 'updatePerson':
      return updatePerson(server, tenantId, request);
    case 'deactivatePerson':
      return deactivatePerson(server, caller, request);
    case 'restorePerson':
      return restorePerson(server, tenantId, request);
    case 'saveAgent':
      return saveAgent(server, tenantId, request);
    case 'saveModel':
      return putEntry(server, modelsOf(tenantId), request.replaces, request.model);
    case 'deleteModel':
      return removeEntry(server, modelsOf(tenantId), request.key);
    case 'saveAnswer':
      return putEntry(server, answersOf(tenantId), request.replaces, request.answer);
    case 'deleteAnswer':
      return removeEntry(server, answersOf(tenantId), request.key);
    case 'saveLocation':
      return saveLocation(server, tenantId, request);
    case 'deleteLocation':
      return deleteLocation(server, tenantId, request);
    case 'saveWeeklyHours':
      return saveWeeklyHours(server, tenantId, request);
    case 'saveException':
      return putEntry(
        server,
        exceptionsOf(tenantId, request.locationId),
        request.replaces,
        request.exception,
      );
    case 'deleteException':
      return removeEntry(server, exceptionsOf(tenantId, request.locationId), request.key);
    case 'connectWhatsApp':
      return connectWhatsApp(server, tenantId, request);
    case 'disconnectWhatsApp':
      return disconnectWhatsApp(server, tenantId, request);
    case 'allowSite':
      return allowSite(server, tenantId, request);
    case 'removeSite':
      return removeSite(server, tenantId, request);
    case 'saveLabel':
      return saveLabel(server, tenantId, request);
    case 'deleteLabel':
      return deleteLabel(server, tenantId, request);
    case 'saveReply':
      return saveReply(server, tenantId, request);
    case 'deleteReply':
      return deleteReply(server, tenantId, request);
    case 'syncTemplates':
      return syncTemplates(server, tenantId);
    case 'saveReactivation':
      return saveReactivation(server, tenantId, request);
    case 'listOutcomes':
      return listOutcomes(server, tenantId, request);
    case 'markOutcomeDone':
      return markOutcomeDone(server, tenantId, request);
    case 'eraseCustomer':
      return eraseCustomer(server, tenantId, request);
  }
}
