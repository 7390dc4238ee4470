import type { ServerContext } from '../context';
import { listDocuments } from '../database/queries';

/** Returns the id of the account of `phone`. Ids are random, so a number that signs up again gets a new one. */
export async function findOrCreateUser(context: ServerContext, phone: string): Promise<string> {
  const { users } = context.collections;
  const [existingUser] = await listDocuments(users.where('phone', '==', phone).limit(1));
  if (existingUser) return existingUser.id;
  const reference = users.doc();
  await reference.create({ id: reference.id, phone, role: null, createdAt: context.now() });
  return reference.id;
}
