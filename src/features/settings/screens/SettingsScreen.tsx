import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { PurchasesRow } from '@/features/billing';
import { AppText, PushedScreen, RowCard } from '@/shared/ui';

import { CalloutSection } from '../components/CalloutSection';
import { DataSection } from '../components/DataSection';
import { SessionSection } from '../components/SessionSection';
import { VoiceSection } from '../components/VoiceSection';

export function SettingsScreen(): ReactElement {
  return (
    <PushedScreen title="Settings">
      <RowCard>
        <PurchasesRow />
      </RowCard>
      <VoiceSection />
      <SessionSection />
      <CalloutSection />
      <DataSection />
      <AppText
        variant="footnote"
        color="textSecondary"
        isCentered
      >{`Kru Corner ${Constants.expoConfig?.version ?? ''}`}</AppText>
    </PushedScreen>
  );
}
