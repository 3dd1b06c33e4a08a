import type { Night } from './records';

export type RefusalCode =
  | 'out_of_range'
  | 'time_out_of_range'
  | 'night_full'
  | 'night_already_active'
  | 'night_in_the_way'
  | 'no_longer_there';

export type Failure = RefusalCode | 'storage' | 'crashed';

export type ActionResult = { ok: true } | { ok: false; failure: Failure; inTheWay?: Night };

/** Why the app shows an error screen in place of its data. */
export type Trouble = 'unreadable' | 'newer_version' | 'open_elsewhere' | 'crashed';
