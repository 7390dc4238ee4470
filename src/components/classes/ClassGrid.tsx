import { StyleSheet, View } from 'react-native';

import type { SchoolClass, Student } from '../../domain/entities';
import { space } from '../../theme/tokens';
import { Entrance } from '../ui/Entrance';
import { ClassTile, CreateClassTile } from './ClassTile';

interface ClassGridProps {
  classes: SchoolClass[];
  activeStudents: Student[];
  onOpenClass: (classId: string) => void;
  onCreateClass: () => void;
}

export function ClassGrid({ classes, activeStudents, onOpenClass, onCreateClass }: ClassGridProps) {
  return (
    <View style={styles.grid}>
      {classes.map((schoolClass, index) => (
        <Entrance key={schoolClass.id} index={index} style={styles.cell}>
          <ClassTile
            schoolClass={schoolClass}
            studentCount={activeStudents.filter((student) => student.classId === schoolClass.id).length}
            onPress={() => onOpenClass(schoolClass.id)}
          />
        </Entrance>
      ))}
      <Entrance index={classes.length} style={styles.cell}>
        <CreateClassTile onPress={onCreateClass} />
      </Entrance>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  cell: { width: '50%', padding: space.md / 2 },
});
