import type { DisplayedCall, Note } from '@waxwing/client/notifications/parts';
import { useStore } from 'zustand';
import type { LocalSystem } from '../../push/local-system';
import './lock-screen.css';

function NoteCard({ note, system }: { note: Note; system: LocalSystem }) {
  return (
    <button className="card" onClick={() => system.tap(note.id)}>
      <small>{['Waxwing', note.summary].filter(Boolean).join(' · ')}</small>
      <strong dir="auto">{note.title}</strong>
      <span dir="auto">{note.lines.join('\n')}</span>
    </button>
  );
}

function CallCard({ call, system }: { call: DisplayedCall; system: LocalSystem }) {
  const isRinging = call.stage === 'ringing';
  function accept() {
    system.press(call.id, 'accept');
    system.setLocked(false);
  }
  return (
    <div className="card">
      <strong dir="auto">{call.title}</strong>
      <span>{call.text}</span>
      <div className="answers">
        <button onClick={() => system.press(call.id, 'end')}>
          {isRinging ? 'Decline' : 'End'}
        </button>
        {isRinging && <button onClick={accept}>Accept</button>}
      </div>
    </div>
  );
}

const showAboveAll = (dialog: HTMLDialogElement | null) => dialog?.showModal();

/** What a phone's system would show while the app is in the background. */
export function LockScreen({ system }: { system: LocalSystem }) {
  const { presence, notes, call } = useStore(system.state);
  if (presence !== 'background') return null;
  const unlock = () => system.setLocked(false);
  return (
    <dialog ref={showAboveAll} className="lock-screen" aria-label="Lock screen" onClose={unlock}>
      <h1>Locked</h1>
      {call && <CallCard call={call} system={system} />}
      {notes.map((note) => (
        <NoteCard key={note.id} note={note} system={system} />
      ))}
      {!call && notes.length === 0 && <p>Waxwing is asleep. A push will wake it.</p>}
      <button className="unlock" onClick={unlock}>
        Unlock
      </button>
    </dialog>
  );
}
