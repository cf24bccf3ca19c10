/**
 * The Viterbi algorithm: chooses a state for each step so that the sum of `stepCosts[step][state]` and of the
 * costs of changing state is lowest. A tie goes to the lower state. Only changes from the lowest-cost state are tried.
 */
export function findLowestCostPath(
  stepCosts: number[][],
  getChangeCost: (previousState: number, state: number, step: number) => number,
): number[] {
  let totals = stepCosts[0];
  const previousStates = stepCosts.slice(1).map((costs, previousStep) => {
    const previousTotals = totals;
    const lowestCostState = previousTotals.indexOf(Math.min(...previousTotals));
    const changeTotals = costs.map(
      (_, state) => previousTotals[lowestCostState] + getChangeCost(lowestCostState, state, previousStep + 1),
    );
    totals = costs.map((cost, state) => cost + Math.min(previousTotals[state], changeTotals[state]));
    return costs.map((_, state) => (changeTotals[state] < previousTotals[state] ? lowestCostState : state));
  });
  const path = [totals.indexOf(Math.min(...totals))];
  for (const states of previousStates.reverse()) path.push(states[path[path.length - 1]]);
  return path.reverse();
}
