import type { EditContext, EndpointName } from '../types';

interface List<Item> {
  items: Item[];
}

export function updateItem<Item extends { id: unknown }>(
  list: List<Item>,
  id: Item['id'],
  changes: object,
): void {
  const item = list.items.find((candidate) => candidate.id === id);
  if (item) Object.assign(item, changes);
}

export function addItem<Item extends { id: unknown }>(list: List<Item>, item: Item): void {
  if (!list.items.some(({ id }) => id === item.id)) list.items.push(item);
}

export function removeItem<Item extends { id: unknown }>(list: List<Item>, id: Item['id']): void {
  list.items = list.items.filter((item) => item.id !== id);
}

/** The name of a record in the stored responses of a list endpoint, or '' if none has it. */
export function findName(context: EditContext, endpointName: EndpointName, id: unknown): string {
  const lists = context.listResponses(endpointName) as List<{ id: unknown; name: string }>[];
  return lists.flatMap(({ items }) => items).find((item) => item.id === id)?.name ?? '';
}
