import { NoEarningsState } from '@/components/earnings/NoEarningsState';
import {
  BackHeader,
  Button,
  Card,
  CardsSkeleton,
  ChipGroup,
  Notice,
  OptionList,
  QueryView,
  Screen,
  ScrollBody,
} from '@/components/ui';
import { statementStrings as strings } from '@/constants/strings/earnings';
import { useStatement } from '@/hooks/earnings/useStatement';
import { useIsOffline } from '@/hooks/useIsOffline';

export function StatementScreen() {
  const isOffline = useIsOffline();
  const { query, years, year, period, periodOptions, choosePeriod, shareStatement, isDownloading } =
    useStatement();
  const hasStatements = years.length > 0;

  return (
    <Screen
      header={<BackHeader title={strings.title} />}
      offlineMessage={strings.offline}
      footer={
        hasStatements && (
          <Button
            icon="share-variant-outline"
            label={strings.share}
            loading={isDownloading}
            disabled={isOffline}
            onPress={shareStatement}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<CardsSkeleton />}>
        {() =>
          hasStatements ? (
            <ScrollBody onRefresh={query.refetch}>
              <Notice tone="info" icon="file-table-outline" message={strings.introduction} />
              {years.length > 1 && (
                <ChipGroup
                  label={strings.year}
                  options={years.map((value) => ({ value, label: value }))}
                  value={year}
                  onChange={choosePeriod}
                />
              )}
              <Card>
                <OptionList
                  variant="rows"
                  options={periodOptions}
                  value={period}
                  onChange={choosePeriod}
                />
              </Card>
            </ScrollBody>
          ) : (
            <ScrollBody>
              <NoEarningsState title={strings.emptyTitle} message={strings.emptyMessage} />
            </ScrollBody>
          )
        }
      </QueryView>
    </Screen>
  );
}
