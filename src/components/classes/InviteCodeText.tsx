import { StyleSheet } from 'react-native';

import { Text } from '../ui/Text';

export function InviteCodeText({ code, color }: { code: string; color?: string }) {
  return (
    <Text
      testID="invite-code"
      selectable
      variant="display"
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.code}
    >
      {code}
    </Text>
  );
}

const styles = StyleSheet.create({
  code: { flexShrink: 1, letterSpacing: 3 },
});
