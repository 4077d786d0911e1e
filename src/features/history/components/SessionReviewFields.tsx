import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { playSelectionHaptic } from '@/infrastructure/haptics';
import { AppText, FormTextField, Touchable } from '@/shared/ui';
import { countCharacters } from '@/shared/utils/names';
import { cornerRadii, createThemedStyles, spacing } from '@/theme';

import { EFFORTS, MAX_NOTE_LENGTH, type SessionReview } from '../domain/session';

export function SessionReviewFields({
  control,
}: {
  control: Control<SessionReview>;
}): ReactElement {
  const styles = useStyles();
  const {
    field: { value: selectedEffort, onChange: setEffort },
  } = useController({ control, name: 'effort' });
  const note = useWatch({ control, name: 'note' });

  return (
    <>
      <View style={styles.effort}>
        <AppText variant="title" role="heading">
          How hard was it?
        </AppText>
        <View role="radiogroup" aria-label="Effort" style={styles.options}>
          {EFFORTS.map((effort) => (
            <Touchable
              key={effort}
              role="radio"
              aria-label={`Effort ${effort} of ${EFFORTS.length}`}
              aria-checked={effort === selectedEffort}
              onPress={() => {
                playSelectionHaptic();
                setEffort(effort === selectedEffort ? null : effort);
              }}
              style={[styles.option, effort === selectedEffort && styles.selectedOption]}
            >
              <AppText variant="numeral" color={effort === selectedEffort ? 'onPrimary' : 'text'}>
                {effort}
              </AppText>
            </Touchable>
          ))}
        </View>
        <View aria-hidden style={styles.scale}>
          <AppText variant="footnote" color="textSecondary">
            Easy
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            All out
          </AppText>
        </View>
      </View>
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="Add a note (optional)"
        hint={`${countCharacters(note)} / ${MAX_NOTE_LENGTH}`}
        multiline
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  effort: { gap: spacing.sm },
  options: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  option: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: cornerRadii.input,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primary },
  scale: { flexDirection: 'row', justifyContent: 'space-between' },
}));
