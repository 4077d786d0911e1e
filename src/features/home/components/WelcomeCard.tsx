import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card } from '@/shared/ui';
import { spacing } from '@/theme';

import { CardFigure } from './CardFigure';

export function WelcomeCard(): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="numeral" role="heading">
            No sessions yet
          </AppText>
          <AppText variant="detail" color="textSecondary">
            Set your rounds, put the phone down and throw what you hear.
          </AppText>
        </View>
        <CardFigure techniqueId="jab" />
      </View>
      <Button label="Start" icon={Play} onPress={() => router.navigate('/setup')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: spacing.xs },
});
