import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';

import type { HandwritingTask } from '../../domain/entities';
import { toHandwritingEntry } from '../../domain/statistics/reteach';
import type { ScoredWork } from '../../domain/statistics/studentWork';
import { layout } from '../../theme/layout';
import { ClassHandwriting } from '../handwriting/ClassHandwriting';

interface HandwritingInsightsProps {
  task: HandwritingTask;
  scored: readonly ScoredWork[];
}

export function HandwritingInsights({ task, scored }: HandwritingInsightsProps) {
  const navigation = useNavigation();

  function openFollowUp(characters: string) {
    const indexes = [...task.targetChars].flatMap((char, index) =>
      characters.includes(char) ? [index] : [],
    );
    navigation.navigate('Publish', { followUpTaskId: task.id, characterIndexes: indexes.join(',') });
  }

  return (
    <ScrollView contentContainerStyle={layout.listContent}>
      <ClassHandwriting
        task={task}
        entries={scored.map(toHandwritingEntry)}
        onOpenReport={({ taskId, studentId, attempt }) =>
          navigation.navigate('SubmissionReview', { taskId, studentId, attempt })
        }
        onFollowUp={openFollowUp}
      />
    </ScrollView>
  );
}
