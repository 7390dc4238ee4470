import {
  Timestamp,
  type CollectionReference,
  type DocumentData,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

import type { ServerCollections } from './documents';

export type CollectionName = keyof ServerCollections;
export type Collections = { [Name in CollectionName]: CollectionReference<ServerCollections[Name]> };

type ValueConverter = (value: unknown, fieldName: string) => unknown;

/** Applies `convert` to every value, at any depth, that is neither an array nor a plain object. */
function convertValues(data: DocumentData, convert: ValueConverter): DocumentData {
  const convertNested: ValueConverter = (value, fieldName) => {
    if (Array.isArray(value)) return value.map((element) => convertNested(element, fieldName));
    return value?.constructor.name === 'Object' ? convertValues(value, convert) : convert(value, fieldName);
  };
  return Object.fromEntries(Object.entries(data).map(([name, value]) => [name, convertNested(value, name)]));
}

/** Drops `id`, and converts each field named `deadline` or ending in `At` to a Timestamp. */
export function toStoredFields({ id, ...fields }: DocumentData): DocumentData {
  return convertValues(fields, (value, fieldName) => {
    const isTimeField = fieldName === 'deadline' || fieldName.endsWith('At');
    return isTimeField && typeof value === 'number' ? Timestamp.fromMillis(value) : value;
  });
}

function fromSnapshot(snapshot: QueryDocumentSnapshot): DocumentData {
  const fields = convertValues(snapshot.data(), (value) =>
    value instanceof Timestamp ? value.toMillis() : value,
  );
  return { ...fields, id: snapshot.id };
}

export function createCollections(firestore: Firestore): Collections {
  const openCollection = <Name extends CollectionName>(name: Name) =>
    firestore.collection(name).withConverter<ServerCollections[Name]>({
      toFirestore: (document) => toStoredFields(document as DocumentData),
      fromFirestore: (snapshot) => fromSnapshot(snapshot) as ServerCollections[Name],
    });
  return {
    users: openCollection('users'),
    teacherProfiles: openCollection('teacherProfiles'),
    schools: openCollection('schools'),
    libraryItems: openCollection('libraryItems'),
    classes: openCollection('classes'),
    students: openCollection('students'),
    tasks: openCollection('tasks'),
    taskStats: openCollection('taskStats'),
    taskKeyTerms: openCollection('taskKeyTerms'),
    taskProgress: openCollection('taskProgress'),
    submissions: openCollection('submissions'),
    reports: openCollection('reports'),
    readingLogs: openCollection('readingLogs'),
    flowers: openCollection('flowers'),
    reminders: openCollection('reminders'),
    pushTokens: openCollection('pushTokens'),
    members: openCollection('members'),
    inviteCodes: openCollection('inviteCodes'),
    classNames: openCollection('classNames'),
    rosterSlots: openCollection('rosterSlots'),
    studentNames: openCollection('studentNames'),
    media: openCollection('media'),
    scoringJobs: openCollection('scoringJobs'),
    smsCodes: openCollection('smsCodes'),
    rateLimits: openCollection('rateLimits'),
    deletions: openCollection('deletions'),
  };
}
