const DAY = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium' });
const MINUTE = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' });

/** In the reader's zone, with UTC on hover for comparing notes across the world. */
export function Time({ at, dayOnly }: { at: number; dayOnly?: boolean }) {
  const utc = new Date(at).toISOString();
  return (
    <time dateTime={utc} title={utc}>
      {(dayOnly ? DAY : MINUTE).format(at)}
    </time>
  );
}
