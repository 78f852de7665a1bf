import type { Activity } from '../schema/activity';

export function getSessionMinutes(activity: Pick<Activity, 'blockMinutes' | 'blocksPerSession'>): number {
  return activity.blockMinutes * activity.blocksPerSession;
}
