import { z } from 'zod';
import { describeIssues } from '../api/describeIssues';
import { pushItemSchema, type PushItem, type PushRequest } from './push';
import { listReferences, type RecordReference } from './references';

/** An item with an `errorMessage` is rejected as invalid. */
export type ParsedItem = { itemId: string; payload: unknown } & (
  { item: PushItem; errorMessage?: undefined } | { item?: PushItem; errorMessage: string }
);

/** Unlike z.looseObject, this passes the payload on without copying it. */
const payloadSchema = z.custom<PushItem['payload']>(
  (payload) => typeof payload === 'object' && payload !== null,
);

const compiledItemSchema = z.compile(pushItemSchema.extend({ payload: payloadSchema }));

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
          ...listReferences(item.payload).filter(({ id }) => z.regexes.guid.test(id)),
        ]
      : [],
  );
}
