export const DISCLAIMER =
  'This program gives information and support. It does not replace medical diagnosis, advice or treatment. Talk to your doctor before you start, above all if you have a condition or an injury.';
