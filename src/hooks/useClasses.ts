import { useMemo } from 'react';

import { compareClasses } from '../domain/classes';
import type { SchoolClass, Student } from '../domain/entities';
import { queries } from '../firebase/queries';
import { getLiveData, mapLive, type Live } from '../services/live';
import { useAccount } from './useAccount';
import { useLiveQuery } from './useLive';
import { useRequiredDocument } from './useRequiredDocument';

/** Returns the signed-in teacher's classes in `compareClasses` order. */
export function useClasses(): Live<SchoolClass[]> {
  const live = useLiveQuery(queries.teacherClasses(useAccount().id));
  return useMemo(() => mapLive(live, (classes) => [...classes].sort(compareClasses)), [live]);
}

/**
 * Reads from the mirrored class list, and subscribes by id only while the list lacks the class, e.g. a new one.
 * Stays `loading` while `classId` is null.
 */
export function useClass(classId: string | null): Live<SchoolClass> {
  const classes = useClasses();
  const listedClass = getLiveData(classes)?.find(({ id }) => id === classId);
  const classDocument = useRequiredDocument('classes', listedClass ? null : classId);
  return listedClass ? mapLive(classes, () => listedClass) : classDocument;
}

/** Returns the students of all the teacher's classes, including removed ones. */
export function useTeacherStudents(): Live<Student[]> {
  return useLiveQuery(queries.viewerStudents({ teacherId: useAccount().id }));
}

/** Returns the students of `classId`, including removed ones. Shares the subscription of all classes. */
export function useClassStudents(classId: string): Live<Student[]> {
  const live = useTeacherStudents();
  return useMemo(
    () => mapLive(live, (students) => students.filter((student) => student.classId === classId)),
    [live, classId],
  );
}
