import { MARK_FACETS } from '@waxwing/mobile/brand/mark-facets';

export function Brand() {
  return (
    <h1>
      <svg viewBox="0 0 100 100" width={36} aria-hidden>
        {MARK_FACETS.map(({ part, fill, outline }) => (
          <path key={part} fill={fill} d={outline} />
        ))}
      </svg>
      waxwing
    </h1>
  );
}
