import { useState } from 'react';

import { useShareDownload } from '@/hooks/useShareDownload';
import { useListEarningMonthsQuery } from '@/services/api/earnings';
import { getDecimalSeparator } from '@/utils/numbers';

import {
  buildStatementParams,
  listPeriodOptions,
  listStatementYears,
  type StatementPeriod,
} from './statementPeriods';

export function useStatement() {
  const query = useListEarningMonthsQuery();
  const { shareDownload, isDownloading } = useShareDownload();
  const [chosenPeriod, choosePeriod] = useState<StatementPeriod>();
  const earnings = query.currentData?.items ?? [];
  const years = listStatementYears(earnings);
  const period = chosenPeriod ?? years[0] ?? '';
  const year = years.find((candidate) => period.startsWith(candidate)) ?? '';

  function shareStatement() {
    void shareDownload({
      url: '/earnings/statement',
      params: { ...buildStatementParams(period), decimalSeparator: getDecimalSeparator() },
      fileName: `roadstead-earnings-${period}.csv`,
      mimeType: 'text/csv',
    });
  }

  return {
    query,
    years,
    year,
    period,
    periodOptions: listPeriodOptions(earnings, year),
    choosePeriod,
    shareStatement,
    isDownloading,
  };
}
