export type GoalStatus = 'under' | 'reached' | 'over' | 'farOver';

/** Rounds down, so the result is never 100 while `caffeineMg` is under the goal. */
export function getGoalPercent(caffeineMg: number, goalMg: number): number {
  const caffeineTenths = Math.round(caffeineMg * 10);
  return Math.floor((caffeineTenths * 10) / goalMg);
}

export function getGoalStatus(caffeineMg: number, goalMg: number): GoalStatus {
  if (caffeineMg === goalMg) return 'reached';
  const percent = getGoalPercent(caffeineMg, goalMg);
  if (percent >= 150) return 'farOver';
  return percent >= 100 ? 'over' : 'under';
}
