import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { BillingError } from '@/infrastructure/billing/billing';
import { AppText, Button, Notice, PushedScreen, showToast } from '@/shared/ui';

import { describeBillingError, getBillingErrorCode } from '../domain/billingText';
import { RESTORE_CODE_LENGTH } from '../domain/restoreInput';
import { useBillingClient } from '../hooks/useBilling';
import { RestoreCodeInput } from './RestoreCodeInput';

type RestoreCodeStepProps = { email: string; onChangeEmail: () => void };

export function RestoreCodeStep({ email, onChangeEmail }: RestoreCodeStepProps): ReactElement {
  const billingClient = useBillingClient();
  const [code, setCode] = useState('');
  const [inputKey, setInputKey] = useState(0);

  const confirmation = useMutation({
    mutationFn: async (enteredCode: string) => {
      if (enteredCode.length < RESTORE_CODE_LENGTH)
        throw new BillingError('refused', 'Enter all six digits.');
      await billingClient.confirmRestore(email, enteredCode);
    },
  });
  const resend = useMutation({ mutationFn: billingClient.requestRestoreCode });
  const error = confirmation.error ?? resend.error;

  function clearCode(): void {
    setCode('');
    setInputKey((key) => key + 1);
  }

  function confirmCode(enteredCode: string): void {
    resend.reset();
    confirmation.mutate(enteredCode, {
      onSuccess: () => {
        showToast('Your purchase is restored.');
        router.back();
      },
      onError: (failure) => {
        const isWholeCode = enteredCode.length === RESTORE_CODE_LENGTH;
        if (isWholeCode && getBillingErrorCode(failure) === 'refused') clearCode();
      },
    });
  }

  function resendCode(): void {
    confirmation.reset();
    resend.mutate(email, {
      onSuccess: () => {
        clearCode();
        showToast('A new code is on its way.');
      },
    });
  }

  return (
    <PushedScreen
      title="Restore a purchase"
      footer={
        <Button label="Restore" isBusy={confirmation.isPending} onPress={() => confirmCode(code)} />
      }
    >
      <AppText>
        If <AppText variant="title">{email}</AppText> has a purchase, a code is on its way. It works
        for 10 minutes.
      </AppText>
      <RestoreCodeInput key={inputKey} onChange={setCode} onFilled={confirmCode} />
      {error && <Notice isError message={describeBillingError(error)} />}
      <View>
        <Button
          variant="text"
          label="Send a new code"
          isBusy={resend.isPending}
          onPress={resendCode}
        />
        <Button variant="text" label="Use another e-mail" onPress={onChangeEmail} />
      </View>
    </PushedScreen>
  );
}
