import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';

import { Button, EmptyState, IconTile, LinkRow, PushedScreen, RowCard } from '@/shared/ui';

import { formatRest, formatRounds, MODE_LABELS } from '../domain/configText';
import { usePresets } from '../queries/setupQueries';

export function PresetListScreen(): ReactElement {
  const presets = usePresets();
  return (
    <PushedScreen
      title="My presets"
      footer={
        <Button label="Save current setup" onPress={() => router.navigate('/presets/edit')} />
      }
    >
      {presets.length === 0 ? (
        <EmptyState
          illustration={Bookmark}
          title="No presets yet"
          message="Save a whole setup under a name, and fill it in again with one tap."
        />
      ) : (
        <RowCard>
          {presets.map(({ id, name, config }) => (
            <LinkRow
              key={id}
              title={name}
              subtitle={`${MODE_LABELS[config.mode]} · ${formatRounds(config)} · ${formatRest(config.restSec)}`}
              leading={<IconTile icon={Bookmark} />}
              onPress={() =>
                router.navigate({ pathname: '/presets/edit', params: { presetId: id } })
              }
            />
          ))}
        </RowCard>
      )}
    </PushedScreen>
  );
}
