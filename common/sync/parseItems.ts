import { describeIssues } from '../api/describeIssues';
import { idSchema } from '../records/recordFields';
import { pushItemSchema, type PushItem, type PushRequest } from './push';
import { listReferences, type RecordReference } from './references';
import { z } from 'zod';

/** An item with an `errorMessage` is rejected as invalid. */
export type ParsedItem = { itemId: string; payload: unknown } & (
  { item: PushItem; errorMessage?: undefined } | { item?: PushItem; errorMessage: string }
);

const compiledItemSchema = z.compile(pushItemSchema);

export function parseItems(inputs: PushRequest['items']): ParsedItem[] {
  return inputs.map((input) => {
    const { id: itemId, payload = null } = input;
    const { data: item, error } = compiledItemSchema.safeParse(input);
    return item ? { itemId, payload, item } : { itemId, payload, errorMessage: describeIssues(error) };
  });
}

/** The records that `planPush` can ask for: the record of each item and those that its payload points to. */
export function listRequiredRecords(items: ParsedItem[]): RecordReference[] {
  return items.flatMap(({ item }) =>
    item
      ? [
          { entity: item.entity, id: item.recordId },
          ...listReferences(item.payload).filter(({ id }) => idSchema.safeParse(id).success),
        ]
      : [],
  );
}
