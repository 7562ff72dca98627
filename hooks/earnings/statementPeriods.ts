import { statementStrings as strings } from '@/constants/strings/earnings';
import type { MonthlyEarning } from '@/services/api/generated';
import { formatMonth } from '@/utils/calendarDates';
import { formatMoney } from '@/utils/money';
import { joinFacts } from '@/utils/text';

/** `YYYY` for a year, and `YYYY-MM` for a month. */
export type StatementPeriod = string;

const YEAR_LENGTH = 'YYYY'.length;
const MONTH_LENGTH = 'YYYY-MM'.length;

function listDistinctPeriods(earnings: MonthlyEarning[], length: number): StatementPeriod[] {
  return [...new Set(earnings.map(({ month }) => month.slice(0, length)))];
}

function filterByPeriod(earnings: MonthlyEarning[], period: StatementPeriod): MonthlyEarning[] {
  return earnings.filter(({ month }) => month.startsWith(period));
}

function describeTotals(earnings: MonthlyEarning[]): string {
  const totals = new Map<string, number>();
  for (const { currency, amount } of earnings) {
    totals.set(currency, (totals.get(currency) ?? 0) + amount);
  }
  return strings.earned(
    joinFacts(...[...totals].map(([currency, total]) => formatMoney(total, currency))),
  );
}

export function listStatementYears(earnings: MonthlyEarning[]): StatementPeriod[] {
  return listDistinctPeriods(earnings, YEAR_LENGTH);
}

/** Returns the whole of `year`, then each of its months that has entries. */
export function listPeriodOptions(earnings: MonthlyEarning[], year: StatementPeriod) {
  const months = listDistinctPeriods(filterByPeriod(earnings, year), MONTH_LENGTH);
  return [year, ...months].map((period) => ({
    value: period,
    label: period === year ? strings.wholeYear(Number(year)) : formatMonth(`${period}-01`),
    description: describeTotals(filterByPeriod(earnings, period)),
  }));
}

export function buildStatementParams(period: StatementPeriod): Record<string, number> {
  const [year, month] = period.split('-');
  return { year: Number(year), ...(month && { month: Number(month) }) };
}
