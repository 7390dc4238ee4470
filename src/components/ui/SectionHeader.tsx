import { StyleSheet, View } from 'react-native';

import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { Button, type ButtonAction } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  count?: number;
  action?: ButtonAction;
}

export function SectionHeader({ title, count, action }: SectionHeaderProps) {
  return (
    <View style={[layout.row, styles.header]}>
      <Text role="heading" variant="heading" style={layout.shrink}>
        {title}
      </Text>
      {count !== undefined && (
        <Text variant="small" bold secondary>
          {count}
        </Text>
      )}
      {action && <Button {...action} variant="text" size="small" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: space.sm },
  action: { flexShrink: 1, marginLeft: 'auto', marginRight: -space.md, marginVertical: -space.sm },
});
