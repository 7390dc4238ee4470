import type { SchoolClass } from '../domain/entities';
import { buildInviteUrl } from '../domain/links';
import { getAppConfig } from '../services/appConfig';
import { combineLive, getLiveData, mapLive, type Live } from '../services/live';
import { useClass } from './useClasses';
import { useRequiredDocument } from './useRequiredDocument';
import { useTeacherProfile } from './useTeacherProfile';

export interface Invite {
  schoolClass: SchoolClass;
  schoolName: string;
  teacherName: string;
  url: string;
}

/** Returns a class with the values that its invite message and QR card show. */
export function useInvite(classId: string): Live<Invite> {
  const schoolClass = useClass(classId);
  const school = useRequiredDocument('schools', getLiveData(schoolClass)?.schoolId ?? null);
  const profile = useTeacherProfile();
  return mapLive(combineLive({ schoolClass, school, profile }), (data) => ({
    schoolClass: data.schoolClass,
    schoolName: data.school.name,
    teacherName: data.profile.realName,
    url: buildInviteUrl(getAppConfig().inviteBaseUrl, data.schoolClass.inviteCode),
  }));
}
