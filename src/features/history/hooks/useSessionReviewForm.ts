import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';

import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';

import { sessionReviewSchema, type Session, type SessionReview } from '../domain/session';
import { useUpdateSessionReview } from '../queries/historyQueries';

type SessionReviewForm = {
  control: Control<SessionReview>;
  isDirty: boolean;
  save: () => void;
  leaveScreen: (navigate: () => void) => void;
};

/** The effort and note form of `session`. `navigateAfterSave` runs once they are stored. */
export function useSessionReviewForm(
  session: Session,
  navigateAfterSave: () => void,
): SessionReviewForm {
  const updateReview = useUpdateSessionReview();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(sessionReviewSchema),
    defaultValues: { effort: session.effort, note: session.note },
    mode: 'onChange',
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);

  function save(): void {
    void handleSubmit((review) =>
      updateReview({ id: session.id, ...review }, () => leaveScreen(navigateAfterSave), save),
    )();
  }

  return { control, isDirty: formState.isDirty, leaveScreen, save };
}
