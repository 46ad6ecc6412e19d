// Lets one of several workers take a job, in one round trip and with no lock to wait for.
import { GrpcStatus, type DocumentSnapshot } from 'firebase-admin/firestore';

/** A document as it was at one moment. */
export type Version = Pick<DocumentSnapshot, 'ref' | 'updateTime'>;

const LOST_THE_RACE: unknown[] = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND];

/** Null when the document has changed or gone since that version. */
export async function updateIfUnchanged(
  { ref, updateTime }: Version,
  fields: Record<string, Date | boolean | number | string | null>,
): Promise<Version | null> {
  try {
    const { writeTime } = await ref.update(fields, { lastUpdateTime: updateTime });
    return { ref, updateTime: writeTime };
  } catch (error) {
    if (LOST_THE_RACE.includes((error as { code?: unknown }).code)) return null;
    throw error;
  }
}
