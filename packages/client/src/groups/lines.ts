import type { Outcome } from '@waxwing/crypto/groups/roster-log';
import type { GroupSettings, LoggedEntry } from '@waxwing/shared/groups/entries';
import type { Role, Seat } from '@waxwing/shared/groups/roster';
import { NAMES_PER_LINE } from '@waxwing/shared/groups/subjects';
import { groupBy, omit } from 'es-toolkit';

/** Up to this size each join and leave has a line. Above it, one line a day counts them. */
const CHATTY_SIZE = 50;

/** The first few, with mine first if it is among them, out of `count`. */
interface Several {
  seatIds: string[];
  count: number;
}

/** `by` and `seatId` are seats, whose names `groups.profiles` has. */
export type GroupLine =
  | { kind: 'founded'; by: string }
  | ({ kind: 'added'; by: string } & Several)
  | ({ kind: 'joined' } & Several)
  | ({ kind: 'removed'; by: string } & Several)
  | { kind: 'left'; seatId: string }
  | { kind: 'turnover'; joined: number; left: number }
  | { kind: 'roleChanged'; by: string; seatId: string; role: Role }
  | { kind: 'muted'; by: string; seatId: string; until: number }
  | { kind: 'unmuted'; by: string; seatId: string }
  | { kind: 'settingsChanged'; by: string; settings: Partial<Omit<GroupSettings, 'lifetimeMs'>> }
  | { kind: 'described'; by: string }
  | { kind: 'dissolved'; by: string }
  /** `awaitsAdmin`: the seat gets its role or the key back once confirmed, or after 48 hours. */
  | { kind: 'startedOver'; seatId: string; awaitsAdmin: boolean }
  | { kind: 'keyConfirmed'; by: string; seatId: string }
  | { kind: 'keyVetoed'; by: string; seatId: string };

function several(ids: string[], mySeatId: string): Several {
  const first = ids.slice(0, NAMES_PER_LINE);
  const shown = ids.includes(mySeatId) ? new Set([mySeatId, ...first]) : first;
  return { seatIds: [...shown].slice(0, NAMES_PER_LINE), count: ids.length };
}

const idsOf = (seats: Seat[]) => seats.map(({ id }) => id);

function arrivalLines(joined: Seat[], mySeatId: string): GroupLine[] {
  return Object.entries(groupBy(joined, ({ invitedBy = '' }) => invitedBy)).map(([by, seats]) => {
    const who = several(idsOf(seats), mySeatId);
    return by ? { kind: 'added', by, ...who } : { kind: 'joined', ...who };
  });
}

function movementLines({ entry }: LoggedEntry, outcome: Outcome, mySeatId: string): GroupLine[] {
  const { author, change } = entry;
  const { roster, joined, departed } = outcome;
  const moved = idsOf([...joined, ...departed]);
  if (moved.length === 0) return [];
  if (roster.size > CHATTY_SIZE && !moved.includes(mySeatId)) {
    return [{ kind: 'turnover', joined: joined.length, left: departed.length }];
  }
  if (change.type === 'leave' || change.type === 'vacate')
    return [{ kind: 'left', seatId: author }];
  if (change.type !== 'remove') return arrivalLines(joined, mySeatId);
  return [{ kind: 'removed', by: author, ...several(change.seatIds, mySeatId) }];
}

/** What the conversation says about an entry. */
export function linesFor(logged: LoggedEntry, outcome: Outcome, mySeatId: string): GroupLine[] {
  const { author: by, change } = logged.entry;
  if (outcome.roster.dissolved) return [{ kind: 'dissolved', by }];
  switch (change.type) {
    case 'found':
      return [{ kind: 'founded', by }];
    case 'appoint':
      return [{ kind: 'roleChanged', by, seatId: change.seatId, role: change.role }];
    case 'demote':
      return [{ kind: 'roleChanged', by, seatId: change.seatId, role: 'member' }];
    case 'mute':
      return change.durationMs > 0
        ? [{ kind: 'muted', by, seatId: change.seatId, until: logged.at + change.durationMs }]
        : [{ kind: 'unmuted', by, seatId: change.seatId }];
    case 'settings': {
      const settings = omit(change.settings, ['lifetimeMs']);
      return Object.keys(settings).length > 0 ? [{ kind: 'settingsChanged', by, settings }] : [];
    }
    case 'describe':
      return [{ kind: 'described', by }];
    case 'vacate':
      return [
        ...outcome.changed.map(({ id, role }): GroupLine => ({
          kind: 'roleChanged',
          by,
          seatId: id,
          role,
        })),
        ...movementLines(logged, outcome, mySeatId),
      ];
    case 'startOver':
      return [
        {
          kind: 'startedOver',
          seatId: by,
          awaitsAdmin: outcome.changed.some(({ claim }) => claim),
        },
      ];
    case 'confirm':
      return [{ kind: 'keyConfirmed', by, seatId: change.seatId }];
    case 'veto':
      return [{ kind: 'keyVetoed', by, seatId: change.seatId }];
    case 'reclaim':
      return [{ kind: 'keyVetoed', by, seatId: by }];
    default:
      return movementLines(logged, outcome, mySeatId);
  }
}
