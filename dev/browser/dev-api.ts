import type { DeliveredCode } from '../inbox/inbox';

async function get<Answer>(path: string): Promise<Answer> {
  const response = await fetch(`/dev/${path}`);
  if (!response.ok) throw new Error(`/dev/${path} answered ${response.status}`);
  return (await response.json()) as Answer;
}

export const fetchDatabaseId = async () => (await get<{ id: string }>('database')).id;

export const fetchCodes = async () => (await get<{ codes: DeliveredCode[] }>('inbox')).codes;

export const fetchCode = async (address: string) =>
  (await get<{ code: string }>(`inbox?to=${encodeURIComponent(address)}`)).code;
