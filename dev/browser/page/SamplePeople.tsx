import { SAMPLE_PEOPLE } from '../../samples/cast';
import { randomTag } from './random-tag';

const openFreshInstall = () => open(`/phone?device=${randomTag()}`, '_blank', 'noopener');

export function SamplePeople() {
  return (
    <section>
      <h2>People to add by ID</h2>
      <ul>
        {SAMPLE_PEOPLE.map(({ nickname, publicId }) => (
          <li key={publicId}>
            <span>{nickname}</span>
            <code>{publicId}</code>
          </li>
        ))}
      </ul>
      <p>They accept every request, and answer.</p>
      <button onClick={openFreshInstall}>Open a fresh install</button>
    </section>
  );
}
