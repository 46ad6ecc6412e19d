import type { Server } from '../services';
import { authorizationHeader } from './backend';

interface MediaRequest {
  uri: string;
  headers: Record<string, string>;
}

/** Anything but a path, such as `.example.com/`, could name another host and get the token. */
export function mediaUri({ webUrl }: Pick<Server, 'webUrl'>, path: string): string {
  if (!path.startsWith('/')) throw new Error(`${path} is not a media path.`);
  return webUrl + path;
}

/** How the signed-in user fetches a file. */
export async function mediaRequest(server: Server, path: string): Promise<MediaRequest> {
  return { uri: mediaUri(server, path), headers: await authorizationHeader(server.backend) };
}
