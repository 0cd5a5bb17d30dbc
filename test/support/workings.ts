import { runInThisContext } from 'node:vm';
import { parsePeso } from '@/shared/money';
import { wordLines } from '@/shared/pay-wording/lines';

/** Works out `2 h 30 min × ₱100.00 × 1.25` as a reader with a calculator would, in centavos. */
function calculate(sum) {
  const script = sum
    .replace(/(\d+) h ([\d.]+) min/g, '($1 + $2 / 60)')
    .replace(/([\d.]+) min/g, '($1 / 60)')
    .replace(/ (h|days?)\b|[₱,]/g, '')
    .replace(/[×÷−%]/g, (sign) => ({ '×': '*', '÷': '/', '−': '-', '%': ' / 100' })[sign]);
  if (!/^[\d\s.+*/()-]+$/.test(script)) throw new Error(`This is not arithmetic: ${sum}`);
  return runInThisContext(script) * 100;
}

/**
 * The steps of a line whose arithmetic doesn't give their result, and the last if it doesn't end with the amount.
 * An explanation that is missing or has a hole in it counts as one.
 */
export function wrongSteps(line) {
  const [{ label, explanation, workings, amount }] = wordLines([line]);
  if (!explanation || /NaN|undefined|\{\{| [ .,]/.test(explanation)) return [`${label}: ${explanation}`];
  return workings.filter((step, index) => {
    const [shown, sum] = step
      .slice(step.lastIndexOf(': ') + 2)
      .split(' = ')
      .reverse();
    if (index === workings.length - 1 && parsePeso(shown) !== amount) return true;
    // Each figure that was rounded only to be shown may be off by half a centavo.
    const slack = step.includes('before rounding') ? sum.split('₱').length / 2 : 1;
    return sum !== undefined && !(Math.abs(calculate(sum) - parsePeso(shown)) < slack);
  });
}
