import { pickInteger, type Random } from './random';

export const ADULT_CHECK_HOLD_MS = 3000;

interface AdultCheckSum {
  expression: string;
  /** Always three digits, so its length is no hint. */
  answer: string;
}

export function generateAdultCheckSum(random: Random): AdultCheckSum {
  const multiplicand = pickInteger(13, 19, random);
  const multiplier = pickInteger(6, 9, random);
  const addend = pickInteger(23, 49, random);
  return {
    expression: `${multiplicand} × ${multiplier} + ${addend}`,
    answer: String(multiplicand * multiplier + addend),
  };
}
