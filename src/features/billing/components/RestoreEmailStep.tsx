import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { AppText, Button, FormTextField, Notice, PushedScreen } from '@/shared/ui';

import { describeBillingError } from '../domain/billingText';
import { emailSchema } from '../domain/restoreInput';
import { useBillingClient } from '../hooks/useBilling';

const emailFormSchema = z.object({ email: emailSchema });

type RestoreEmailStepProps = { initialEmail: string; onCodeSent: (email: string) => void };

export function RestoreEmailStep({
  initialEmail,
  onCodeSent,
}: RestoreEmailStepProps): ReactElement {
  const request = useMutation({ mutationFn: useBillingClient().requestRestoreCode });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const sendCode = handleSubmit(({ email }) =>
    request.mutate(email, { onSuccess: () => onCodeSent(email) }),
  );

  return (
    <PushedScreen
      title="Restore a purchase"
      footer={<Button label="Send code" isBusy={request.isPending} onPress={sendCode} />}
    >
      <AppText>
        Enter the e-mail address you used at checkout, and we will send it a six-digit code.
      </AppText>
      <FormTextField
        control={control}
        name="email"
        label="E-mail"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => sendCode()}
      />
      {request.isError && <Notice isError message={describeBillingError(request.error)} />}
    </PushedScreen>
  );
}
