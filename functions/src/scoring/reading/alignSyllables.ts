import { computeMatchCost, type ExpectedSyllable } from '../speech/expectedSyllables';
import { isClear, type Observation } from '../speech/observation';

// Viterbi alignment with affine gap costs, in natural-log units. A run of insertions costs little more than
// one, so a repeated line or a self-correction is passed over. Speech before and after the text is free.

const SUBSTITUTION_COST = 7;
const SKIP_OPEN_COST = 9;
const SKIP_EXTEND_COST = 5.5;
const INSERTION_OPEN_COST = 2.5;
const INSERTION_EXTEND_COST = 0.15;

// A path's state is its last step. Passing over an unclear observation is free and keeps the state.
const MATCH = 0;
const INSERTION = 1;
const SKIP = 2;
const STATE_COUNT = 3;
/** The back pointer of a step over an unclear observation. Any other back pointer is the previous state. */
const PASS = 3;

export interface AlignedPair {
  syllable: ExpectedSyllable;
  syllableIndex: number;
  observation: Observation;
  observationIndex: number;
}

/** Returns a pair for each of `expected` that the best path does not skip, in order. */
export function alignSyllables(
  expected: readonly ExpectedSyllable[],
  observations: readonly Observation[],
): AlignedPair[] {
  // Row r, column c holds the best paths through the first r observations and the first c expected syllables.
  const rowSize = (expected.length + 1) * STATE_COUNT;
  const lastCell = expected.length * STATE_COUNT;
  const backPointers = new Uint8Array((observations.length + 1) * rowSize);
  let previousCosts = new Float64Array(rowSize);
  let costs = new Float64Array(rowSize);
  let end = { cost: Infinity, row: 0, state: MATCH };

  for (let row = 0; row <= observations.length; row++) {
    [previousCosts, costs] = [costs, previousCosts.fill(Infinity)];
    const pointers = backPointers.subarray(row * rowSize, (row + 1) * rowSize);
    costs[MATCH] = 0;
    if (row > 0) consumeObservation(expected, observations[row - 1]!, previousCosts, costs, pointers);
    skipSyllables(costs, pointers);
    const state = findCheapestState(costs, lastCell);
    if (costs[lastCell + state]! < end.cost) end = { cost: costs[lastCell + state]!, row, state };
  }

  const pairs: AlignedPair[] = [];
  let { row, state } = end;
  for (let column = expected.length; column > 0;) {
    const pointer = backPointers[row * rowSize + column * STATE_COUNT + state]!;
    if (pointer === PASS || state === INSERTION) row--;
    else if (state === SKIP) column--;
    else {
      row--;
      column--;
      pairs.push({
        syllable: expected[column]!,
        syllableIndex: column,
        observation: observations[row]!,
        observationIndex: row,
      });
    }
    if (pointer !== PASS) state = pointer;
  }
  return pairs.reverse();
}

/** Extends the paths of the previous row by matching, inserting or passing over `observation`. */
function consumeObservation(
  expected: readonly ExpectedSyllable[],
  observation: Observation,
  previousCosts: Float64Array,
  costs: Float64Array,
  pointers: Uint8Array,
): void {
  const isInsertion = isClear(observation);
  const substitutionCost = SUBSTITUTION_COST - Math.log(observation.strength);
  for (let column = 1; column <= expected.length; column++) {
    const cell = column * STATE_COUNT;
    const matchSource = findCheapestState(previousCosts, cell - STATE_COUNT);
    const matchCost = Math.min(computeMatchCost(expected[column - 1]!, observation), substitutionCost);
    costs[cell + MATCH] = previousCosts[cell - STATE_COUNT + matchSource]! + matchCost;
    pointers[cell + MATCH] = matchSource;

    if (isInsertion) {
      const source = findCheapestState(previousCosts, cell);
      const openCost = previousCosts[cell + source]! + INSERTION_OPEN_COST;
      const extendCost = previousCosts[cell + INSERTION]! + INSERTION_EXTEND_COST;
      costs[cell + INSERTION] = Math.min(openCost, extendCost);
      pointers[cell + INSERTION] = openCost < extendCost ? source : INSERTION;
      continue;
    }
    for (let index = cell; index < cell + STATE_COUNT; index++) {
      if (previousCosts[index]! > costs[index]!) continue;
      costs[index] = previousCosts[index]!;
      pointers[index] = PASS;
    }
  }
}

/** Extends the paths of a row along that row, by skipping expected syllables. */
function skipSyllables(costs: Float64Array, pointers: Uint8Array): void {
  for (let cell = STATE_COUNT; cell < costs.length; cell += STATE_COUNT) {
    const source = findCheapestState(costs, cell - STATE_COUNT);
    const openCost = costs[cell - STATE_COUNT + source]! + SKIP_OPEN_COST;
    const extendCost = costs[cell - STATE_COUNT + SKIP]! + SKIP_EXTEND_COST;
    if (Math.min(openCost, extendCost) >= costs[cell + SKIP]!) continue;
    costs[cell + SKIP] = Math.min(openCost, extendCost);
    pointers[cell + SKIP] = openCost < extendCost ? source : SKIP;
  }
}

function findCheapestState(costs: Float64Array, cell: number): number {
  const state = costs[cell + INSERTION]! < costs[cell + MATCH]! ? INSERTION : MATCH;
  return costs[cell + SKIP]! < costs[cell + state]! ? SKIP : state;
}
