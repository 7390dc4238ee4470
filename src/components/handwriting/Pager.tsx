import { View } from 'react-native';

import { layout } from '../../theme/layout';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface PagerProps {
  index: number;
  count: number;
  previousLabel: string;
  nextLabel: string;
  onChange: (index: number) => void;
}

export function Pager({ index, count, previousLabel, nextLabel, onChange }: PagerProps) {
  if (count < 2) return null;
  return (
    <View style={layout.row}>
      <IconButton
        variant="tinted"
        icon="chevron-left"
        label={previousLabel}
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <Text variant="small" secondary centered style={layout.fill}>
        {index + 1} / {count}
      </Text>
      <IconButton
        variant="tinted"
        icon="chevron-right"
        label={nextLabel}
        disabled={index === count - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}
