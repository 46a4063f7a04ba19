import { useState } from 'react';
import { useStore } from 'zustand';
import { parseRecording } from '../replay/recording';
import { createPlayback } from '../simulation/playback';
import { MANNERS } from '../simulation/practitioner';

export default function PractitionerControls({ studio }) {
  const { manner, playback } = useStore(studio.store);
  const [error, setError] = useState(null);

  function loadRecording({ target }) {
    setError(null);
    target.files[0]
      ?.text()
      .then((text) => studio.store.setState({ playback: createPlayback(parseRecording(text)) }))
      .catch(setError);
  }

  return (
    <fieldset>
      <legend>Practitioner</legend>
      {Object.entries(MANNERS).map(([name, { label }]) => (
        <label key={name}>
          <input
            type="radio"
            checked={!playback && manner === name}
            onChange={() => studio.store.setState({ manner: name, playback: null })}
          />{' '}
          {label}
        </label>
      ))}
      <label>
        {playback ? 'Replaying' : 'Or replay'} a recording{' '}
        <input type="file" accept=".csv" onChange={loadRecording} />
      </label>
      {error && <p role="alert">{error.message}</p>}
    </fieldset>
  );
}
