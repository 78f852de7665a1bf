import type { TimeZone } from './dates/localTime';
import type { GetRandomInteger } from './random';

export type Moment = { timestamp: number; timeZone: TimeZone };

/** The impure inputs of a document change, captured once per action. */
export type ChangeContext = Moment & {
  generateId: () => string;
  getRandomInteger: GetRandomInteger;
};
