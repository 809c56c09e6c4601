import { createTestAccount, createTestMember, type TestAccount } from './accounts.js';
import type { TestApp } from './createTestApp.js';
import { ShelfClient, type TestShelf, uploadTestShelf } from './shelves.js';

export interface FamilyMember extends TestAccount {
  client: ShelfClient;
}

export interface TestFamily extends Omit<TestShelf, 'client'> {
  owner: FamilyMember;
  partner: FamilyMember;
  supporter: FamilyMember;
  /** Downloads the shelf with a new client. */
  downloadShelf: () => Promise<ShelfClient>;
}

/** Creates a shelf with a member of each role. */
export async function createTestFamily(app: TestApp): Promise<TestFamily> {
  const owner = await createTestAccount(app, 'Mika');
  const { client, ...shelf } = await uploadTestShelf(app, owner);
  const partner = await createTestMember(app, shelf.shelfId, 'partner', 'Ken');
  const supporter = await createTestMember(app, shelf.shelfId, 'supporter', 'Grandma');
  const createClient = ({ token }: TestAccount) => new ShelfClient(app.url, token, shelf.shelfId);
  return {
    ...shelf,
    owner: { ...owner, client },
    partner: { ...partner, client: await createClient(partner).download() },
    supporter: { ...supporter, client: createClient(supporter) },
    downloadShelf: () => createClient(supporter).download(),
  };
}
