import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useGetEarningsQuery, useListTripEarningsQuery } from '@/services/api/earnings';

const RECENT_TRIP_COUNT = 3;

export function useEarnings() {
  const navigation = useNavigation();
  const query = useGetEarningsQuery();
  const tripsQuery = useListTripEarningsQuery({ limit: RECENT_TRIP_COUNT });
  const [chosenCurrency, chooseCurrency] = useState<string>();
  const balances = query.currentData?.balances ?? [];
  const balance = balances.find(({ currency }) => currency === chosenCurrency) ?? balances[0];

  const { refetch: refetchEarnings } = query;
  const { refetch: refetchTrips } = tripsQuery;
  const refresh = useCallback(
    () => Promise.all([refetchEarnings(), refetchTrips()]),
    [refetchEarnings, refetchTrips],
  );
  // A tab stays mounted, and no event announces that a pending earning has become available.
  useEffect(() => navigation.addListener('focus', refresh), [navigation, refresh]);

  return { query, tripsQuery, balances, balance, chooseCurrency, refresh };
}
