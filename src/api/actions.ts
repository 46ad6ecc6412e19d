import type { ActionRequest, ActionResult } from '../../domain/actions';
import { callServer, type Backend } from './backend';

/** Every change to a conversation's shared state goes through this one call. */
export function actOnConversation(backend: Backend, request: ActionRequest): Promise<ActionResult> {
  return callServer(backend, 'actOnConversation', request);
}
