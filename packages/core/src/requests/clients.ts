import type { ClientRequest } from '../entities/clientRequest';
import { groupBy } from '../rows/groupBy';
import { matches, nameText, parseSearch } from '../search/search';
import { compareText } from '../text/compare';
import { fold } from '../text/fold';

/** A client is no row of its own: it is what their requests say of them. */
export type ClientDetails = Pick<ClientRequest, 'clientName' | 'clientPhone' | 'address'>;

const latestFirst = (a: ClientRequest, b: ClientRequest): number =>
  compareText(b.createdAt, a.createdAt);

export function requestsOfClient(
  requests: readonly ClientRequest[],
  name: string,
): ClientRequest[] {
  const key = fold(name);
  return requests.filter((request) => nameText(request) === key);
}

/** The latest name, phone and address that one client's requests give. */
export function clientDetails(requests: readonly ClientRequest[]): ClientDetails | undefined {
  const sorted = requests.toSorted(latestFirst);
  return (
    sorted[0] && {
      clientName: sorted[0].clientName,
      clientPhone: sorted.find((request) => request.clientPhone)?.clientPhone ?? null,
      address: sorted.find((request) => request.address)?.address ?? null,
    }
  );
}

const MOST_SUGGESTED = 3;

/** Clients whose name holds what was typed: those that begin with it, then the latest served. */
export function suggestClients(requests: readonly ClientRequest[], typed: string): ClientDetails[] {
  const search = parseSearch(typed);
  if (search.words.length === 0) return [];
  const start = fold(typed);
  const fit = (name: string): number =>
    Number(name === start) +
    Number(name.startsWith(start)) +
    Number(` ${name}`.includes(` ${start}`));
  const found = requests.filter((request) => matches(search, nameText(request))).sort(latestFirst);
  return [...groupBy(found, nameText)]
    .sort(([a], [b]) => fit(b) - fit(a))
    .slice(0, MOST_SUGGESTED)
    .flatMap(([, theirs]) => clientDetails(theirs) ?? []);
}
