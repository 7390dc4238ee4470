import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { layout } from '../../theme/layout';
import { colors, gradients, radii, space } from '../../theme/tokens';
import { HeaderColorContext } from './headerColor';

interface BrandBackdropProps {
  topRight?: ReactNode;
  children?: ReactNode;
}

/** The full-screen scaffold of the screens that precede a role's home. */
export function BrandBackdrop({ topRight, children }: BrandBackdropProps) {
  return (
    <LinearGradient colors={gradients.brand} style={layout.fill}>
      <StatusBar style="light" />
      <View style={[StyleSheet.absoluteFill, styles.circles]}>
        <View style={[styles.circle, styles.upperCircle]} />
        <View style={[styles.circle, styles.lowerCircle]} />
      </View>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <SafeAreaView style={layout.fill}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.listContent}>
            {topRight ? (
              <HeaderColorContext value={colors.onPrimary}>
                <View style={styles.topRight}>{topRight}</View>
              </HeaderColorContext>
            ) : null}
            <View style={styles.content}>{children}</View>
          </ScrollView>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  circles: { overflow: 'hidden' },
  circle: { position: 'absolute', borderRadius: radii.pill, backgroundColor: colors.backdropCircle },
  upperCircle: { top: '8%', left: -60, width: 250, height: 250 },
  lowerCircle: { bottom: '4%', right: -50, width: 200, height: 200 },
  topRight: { alignItems: 'flex-end' },
  content: { flexGrow: 1, justifyContent: 'center', gap: space.lg },
});
