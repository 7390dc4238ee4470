import { seedDemoSchoolOnce } from '../../dev/demo/seedDemoSchool';
import { backend } from '../e2e/support/data';

export default function seedDemoSchool(): Promise<void> {
  return seedDemoSchoolOnce(backend);
}
