/** Where the server's answer is missing, what the phone has kept stands in, if that is anything. */
export function orKnown<Query extends { data: unknown }>(query: Query, known: Query['data']) {
  const isEmpty = Array.isArray(known) && known.length === 0;
  return {
    ...query,
    data: (query.data === undefined && !isEmpty ? known : query.data) as Query['data'],
  };
}
