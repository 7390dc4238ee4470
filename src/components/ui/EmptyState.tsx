import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/tokens';
import { Button, type ButtonAction } from './Button';
import { Drawing, type DrawingName } from './Drawing';
import { Text } from './Text';

interface EmptyStateProps {
  drawing: DrawingName;
  title: string;
  message?: string;
  action?: ButtonAction;
}

export function EmptyState({ drawing, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Drawing name={drawing} />
      <Text role="heading" variant="heading" centered>
        {title}
      </Text>
      {message ? (
        <Text variant="small" secondary centered style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xl,
  },
  message: { maxWidth: 300 },
  action: { minWidth: 180, maxWidth: '100%', marginTop: space.md, paddingHorizontal: space.xl },
});
