import type { Role } from './member';

/** A reading set can be edited by its author, the office and an admin. */
export function canEditReadingSet(
  member: { userId: string; role: Role },
  readingSet: { createdBy: string },
): boolean {
  return member.role !== 'tech' || readingSet.createdBy === member.userId;
}
