import { useState } from 'react';

import { signIn, signOut } from '../../services/auth.js';
import { usePhaseStore } from '../../stores/phase.js';
import { useSessionStore } from '../../stores/session.js';
import { LOGINS } from '../logins.js';
import { PHASES } from '../samples/seasons.js';
import { stack } from './environment.js';

async function switchPhase(phase) {
  const url = `http://${location.hostname}:${stack.ports.control}/${phase}`;
  const response = await fetch(url, { method: 'POST' });
  if (!response.ok) throw new Error(await response.text());
}

export default function DevPanel() {
  const { phase } = usePhaseStore();
  const { user } = useSessionStore();
  const [{ isBusy, error }, setProgress] = useState({});

  function choice(label, isOn, action) {
    async function run() {
      setProgress({ isBusy: true });
      await action().then(
        () => setProgress({}),
        (cause) => setProgress({ error: cause }),
      );
    }
    return (
      <button key={label} aria-pressed={isOn} disabled={isBusy} onClick={run}>
        {label}
      </button>
    );
  }

  return (
    <aside className="panel">
      <h2>Porchglow dev</h2>
      <p>Outlines, votes, reports, events and sponsors here are made-up samples.</p>
      <h3>Phase</h3>
      {PHASES.map((name) => choice(name, name === phase, () => switchPhase(name)))}
      <h3>Signed in as</h3>
      {Object.entries(LOGINS).map(([name, login]) =>
        choice(name, user?.email === login.email, () => signIn(login)),
      )}
      {choice('nobody', !user, signOut)}
      <p role="status">{isBusy ? 'Working…' : error?.message}</p>
    </aside>
  );
}
