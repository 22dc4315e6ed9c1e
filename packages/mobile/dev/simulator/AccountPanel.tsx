// Signs in as one of the seeded test logins.

import { useState } from 'react';
import testLogins from '../../../server/dev/test_logins.json';
import { getErrorMessage } from '../../src/services/api/errorMessages';
import { INBOX_URL } from '../preview/addresses';
import type { Simulator } from './createSimulator';

export function AccountPanel({ simulator }: { simulator: Simulator }) {
  const [errorMessage, setErrorMessage] = useState('');

  function handleSignIn(email: string) {
    setErrorMessage('');
    simulator
      .signIn(email)
      .catch(error => setErrorMessage(getErrorMessage(error)));
  }

  return (
    <section>
      <h2>Test logins</h2>
      {Object.entries(testLogins).map(([role, { email, displayName }]) => (
        <button key={role} onClick={() => handleSignIn(email)}>
          {displayName} · {role}
        </button>
      ))}
      <p>
        {errorMessage} Codes and alerts arrive in the{' '}
        <a href={INBOX_URL} target="_blank">
          dev inbox
        </a>
        . Each tab is its own phone.
      </p>
    </section>
  );
}
