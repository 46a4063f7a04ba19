import { useState } from 'react';
import { startDemo } from './startDemo';

export default function SignInControls({ auth, studio, mail, onDemo }) {
  const [error, setError] = useState(null);

  function demo(event) {
    setError(null);
    startDemo({ auth, studio }).then(() => onDemo(event), setError);
  }

  return (
    <fieldset>
      <legend>Sign-in</legend>
      <button onClick={demo}>Demo: sign in and take a coached class</button>
      {error && <p role="alert">{error.message}</p>}
      {mail && (
        <>
          <p>
            To {mail.to}: <strong>{mail.code}</strong>
          </p>
          <pre>{mail.text}</pre>
        </>
      )}
    </fieldset>
  );
}
