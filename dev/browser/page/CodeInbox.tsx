import { useQuery } from '@tanstack/react-query';
import { SECOND_MS } from '@waxwing/shared/time';
import { fetchCodes } from '../dev-api';

const SHOWN_CODES = 4;

export function CodeInbox() {
  const { data: codes = [], isError } = useQuery({
    queryKey: ['codes'],
    queryFn: fetchCodes,
    refetchInterval: SECOND_MS,
  });

  return (
    <section aria-label="Code inbox">
      <h2>Code inbox</h2>
      {isError && <p className="error">The server has stopped. Start it with npm run dev.</p>}
      {codes.length === 0 && <p>Sign-in codes arrive here, for any address or number.</p>}
      <ul aria-live="polite">
        {codes.slice(0, SHOWN_CODES).map(({ to, code }) => (
          <li key={to.value + code}>
            <span title={to.display}>{to.display}</span>
            <code>{code}</code>
          </li>
        ))}
      </ul>
    </section>
  );
}
