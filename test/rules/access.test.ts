import { Firestore as AdminFirestore } from 'firebase-admin/firestore';
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { createCollections, type CollectionName } from '../../functions/src/database/collections';
import { RULES_SOURCE, setUpRules } from './support/environment';
import { ACTORS, DOCUMENTS, SIGNED_IN_ACTORS, WORK_OWNERSHIP, type Actor } from './support/fixture';

const { writeAsServer, listAllowedActors } = setUpRules('access');

type Access = Record<'get' | 'query' | 'create' | 'update' | 'delete', readonly Actor[]>;

const NO_ACCESS: Access = { get: [], query: [], create: [], update: [], delete: [] };
const allowReads = (...actors: Actor[]): Access => ({ ...NO_ACCESS, get: actors, query: actors });

/** Who may do what to each document of `DOCUMENTS`. Every other actor must be denied. */
const ACCESS_TABLE: Record<CollectionName, Access> = {
  users: { ...NO_ACCESS, get: ['ownParent'] },
  teacherProfiles: { ...NO_ACCESS, get: ['ownTeacher'], update: ['ownTeacher'] },
  schools: allowReads(...SIGNED_IN_ACTORS),
  libraryItems: allowReads('ownTeacher', 'otherTeacher'),
  classes: allowReads('ownTeacher'),
  students: allowReads('ownTeacher', 'ownParent'),
  tasks: allowReads('ownTeacher', 'ownParent', 'classmateParent'),
  taskStats: allowReads('ownTeacher'),
  taskKeyTerms: allowReads('ownTeacher'),
  taskProgress: { ...allowReads('ownTeacher', 'ownParent'), create: ['ownParent'], update: ['ownParent'] },
  submissions: allowReads('ownTeacher', 'ownParent'),
  reports: allowReads('ownTeacher', 'ownParent'),
  readingLogs: allowReads('ownTeacher', 'ownParent'),
  flowers: allowReads('ownTeacher', 'ownParent'),
  reminders: allowReads('ownTeacher'),
  pushTokens: {
    get: ['ownParent'],
    query: [],
    create: ['ownParent'],
    update: ['ownParent'],
    delete: ['ownParent'],
  },
  members: NO_ACCESS,
  inviteCodes: NO_ACCESS,
  classNames: NO_ACCESS,
  rosterSlots: NO_ACCESS,
  studentNames: NO_ACCESS,
  media: NO_ACCESS,
  scoringJobs: NO_ACCESS,
  smsCodes: NO_ACCESS,
  rateLimits: NO_ACCESS,
  deletions: NO_ACCESS,
};

const COLLECTION_NAMES = Object.keys(ACCESS_TABLE) as CollectionName[];
const READABLE_COLLECTION_NAMES = COLLECTION_NAMES.filter((name) => ACCESS_TABLE[name] !== NO_ACCESS);

/** Returns the actors who may run the unfiltered query, or one filtered by an owner field of the document. */
async function listQueryActors(name: CollectionName): Promise<Actor[]> {
  const ownerFields = (['teacherId', 'parentUserId', 'classId'] as const).filter(
    (field) => field in DOCUMENTS[name].data,
  );
  const filterLists = [[], ...ownerFields.map((field) => [where(field, '==', WORK_OWNERSHIP[field])])];
  const actorLists = await Promise.all(
    filterLists.map((filters) =>
      listAllowedActors((firestore) => getDocsFromServer(query(collection(firestore, name), ...filters))),
    ),
  );
  return ACTORS.filter((actor) => actorLists.flat().includes(actor));
}

async function measureAccess(name: CollectionName): Promise<Access> {
  const { id, data } = DOCUMENTS[name];
  const path = `${name}/${id}`;
  return {
    get: await listAllowedActors((firestore) => getDocFromServer(doc(firestore, path))),
    query: await listQueryActors(name),
    update: await listAllowedActors((firestore) => updateDoc(doc(firestore, path), data)),
    delete: await listAllowedActors((firestore) => deleteDoc(doc(firestore, path)), { [path]: data }),
    create: await listAllowedActors((firestore) => setDoc(doc(firestore, path), data), { [path]: null }),
  };
}

function excludeActors(access: Access, excludedActors: Actor[]) {
  return Object.fromEntries(
    Object.entries(access).map(([operation, actors]) => [
      operation,
      actors.filter((actor) => !excludedActors.includes(actor)),
    ]),
  );
}

test.each(COLLECTION_NAMES)('%s allows exactly the actors in the table', async (name) => {
  expect(await measureAccess(name)).toEqual(ACCESS_TABLE[name]);
});

test.each(READABLE_COLLECTION_NAMES)('%s denies everything to owners who are in deletions', async (name) => {
  await writeAsServer({
    'deletions/ownTeacher': { kind: 'account' },
    'deletions/ownParent': { kind: 'account' },
  });
  expect(await measureAccess(name)).toEqual(excludeActors(ACCESS_TABLE[name], ['ownTeacher', 'ownParent']));
});

test('only a deleted account itself can see that its user document is gone', async () => {
  await writeAsServer({ 'deletions/ownParent': { kind: 'account' }, 'users/ownParent': null });
  const allowedActors = await listAllowedActors((firestore) =>
    getDocFromServer(doc(firestore, 'users/ownParent')),
  );
  expect(allowedActors).toEqual(['ownParent']);
});

test('only schools and the library can be listed without an owner filter', async () => {
  const actorLists = await Promise.all(
    READABLE_COLLECTION_NAMES.map((name) =>
      listAllowedActors((firestore) => getDocsFromServer(collection(firestore, name))),
    ),
  );
  expect(READABLE_COLLECTION_NAMES.filter((_, index) => actorLists[index]?.length)).toEqual([
    'schools',
    'libraryItems',
  ]);
});

test('an unknown collection is denied', async () => {
  expect(await listAllowedActors((firestore, actor) => setDoc(doc(firestore, 'unknown', actor), {}))).toEqual(
    [],
  );
});

describe('a removed family', () => {
  beforeEach(() =>
    writeAsServer({
      'students/student': { ...DOCUMENTS.students.data, removed: true },
      'members/class_ownParent': null,
    }),
  );

  test('loses the tasks', async () => {
    expect(await measureAccess('tasks')).toEqual(allowReads('ownTeacher', 'classmateParent'));
  });

  test('can no longer write progress', async () => {
    expect(await measureAccess('taskProgress')).toEqual(allowReads('ownTeacher', 'ownParent'));
  });

  test('keeps its reports', async () => {
    expect(await measureAccess('reports')).toEqual(ACCESS_TABLE.reports);
  });
});

describe('the table', () => {
  test('covers every collection of the server', () => {
    const collections = createCollections(new AdminFirestore({ projectId: 'demo-rules-access' }));
    expect(new Set(COLLECTION_NAMES)).toEqual(new Set(Object.keys(collections)));
  });

  test('covers every collection that the rules match', () => {
    const matchedNames = [...RULES_SOURCE.matchAll(/match \/(\w+)\/\{\w+\} \{/g)].map((match) => match[1]);
    expect(new Set(READABLE_COLLECTION_NAMES)).toEqual(new Set(matchedNames));
  });
});
