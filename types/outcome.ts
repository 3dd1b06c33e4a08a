export type RefusalCode =
  'out_of_range' | 'time_out_of_range' | 'night_full' | 'night_already_active' | 'no_longer_there';

/** Why an action changed nothing. */
export type Failure = RefusalCode | 'storage';

/** Null when the action was stored. */
export type Outcome = Failure | null;

/** Why the database could not be opened. */
export type OpenFailure = 'unreadable' | 'newer_version' | 'open_elsewhere';
