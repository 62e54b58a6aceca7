export type Rule =
  'floor' | 'prop' | 'body' | 'support' | 'joint' | 'framing' | 'jump' | 'loop' | 'visible' | 'mistake';

/** A measurement, which is a fault when its amount is over its limit. */
export interface Finding {
  rule: Rule;
  subject: string;
  amount: number;
  limit: number;
  unit: 'mm' | '°' | 'px';
}

export function millimetres(rule: Rule, subject: string, metres: number, limit: number): Finding {
  return { rule, subject, amount: metres * 1000, limit, unit: 'mm' };
}

/** Also true of an amount that is not a number, as a broken pose gives. */
export function isFault({ amount, limit }: Finding): boolean {
  return !(amount <= limit);
}
