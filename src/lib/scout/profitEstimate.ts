/** Amounts are minor units for one unit. Null means unknown. */
export interface EstimateInputs {
  price: number | null;
  fee: number | null;
  taxBasisPoints: number | null;
  shippingCost: number | null;
  unitCost: number | null;
  targetReturnPercent: number;
}

export type MissingInput = 'price' | 'fee' | 'taxRate' | 'shippingCost';

export interface Outcome {
  profit: number;
  /** Null for a cost of zero. */
  returnRatio: number | null;
  verdict: 'meetsTarget' | 'belowTarget' | 'loss';
}

export interface CompleteEstimate {
  missingInput: null;
  /** What remains of the price before the unit cost. */
  proceeds: number;
  /** The highest cost that meets the target return, or null when every cost makes a loss. */
  maxCost: number | null;
  outcome: Outcome | null;
}

export type ProfitEstimate = CompleteEstimate | { missingInput: MissingInput };

const BASIS_POINT_SCALE = 10_000;

/** The tax that `price` contains. */
export function calculateIncludedTax(price: number, taxBasisPoints: number): number {
  return Math.round((price * taxBasisPoints) / (BASIS_POINT_SCALE + taxBasisPoints));
}

export function estimateProfit(inputs: EstimateInputs): ProfitEstimate {
  const { price, fee, taxBasisPoints, shippingCost, unitCost, targetReturnPercent } = inputs;
  if (price === null) return { missingInput: 'price' };
  if (fee === null) return { missingInput: 'fee' };
  if (taxBasisPoints === null) return { missingInput: 'taxRate' };
  if (shippingCost === null) return { missingInput: 'shippingCost' };

  const proceeds = price - calculateIncludedTax(price, taxBasisPoints) - fee - shippingCost;
  const maxCost = proceeds > 0 ? Math.floor((proceeds * 100) / (100 + targetReturnPercent)) : null;
  const outcome = unitCost === null ? null : evaluateCost(unitCost, proceeds, maxCost);
  return { missingInput: null, proceeds, maxCost, outcome };
}

function evaluateCost(unitCost: number, proceeds: number, maxCost: number | null): Outcome {
  const profit = proceeds - unitCost;
  const returnRatio = unitCost > 0 ? profit / unitCost : null;
  if (profit < 0) return { profit, returnRatio, verdict: 'loss' };
  const meetsTarget = maxCost !== null && unitCost <= maxCost;
  return { profit, returnRatio, verdict: meetsTarget ? 'meetsTarget' : 'belowTarget' };
}
