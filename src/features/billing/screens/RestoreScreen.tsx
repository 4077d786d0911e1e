import { useState, type ReactElement } from 'react';

import { RestoreCodeStep } from '../components/RestoreCodeStep';
import { RestoreEmailStep } from '../components/RestoreEmailStep';

export function RestoreScreen(): ReactElement {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent)
    return <RestoreCodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />;
  return (
    <RestoreEmailStep
      initialEmail={email}
      onCodeSent={(sentEmail) => {
        setEmail(sentEmail);
        setIsCodeSent(true);
      }}
    />
  );
}
