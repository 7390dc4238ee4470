import type { School, TeacherProfile } from '../domain/entities';
import { getLiveData, type Live } from '../services/live';
import { useAccount } from './useAccount';
import { useRequiredDocument } from './useRequiredDocument';

export function useTeacherProfile(): Live<TeacherProfile> {
  return useRequiredDocument('teacherProfiles', useAccount().id);
}

export function useTeacherSchool(): Live<School> {
  return useRequiredDocument('schools', getLiveData(useTeacherProfile())?.schoolId ?? null);
}
