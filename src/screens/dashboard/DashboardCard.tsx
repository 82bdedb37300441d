import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import type {RecordQuery} from '../../api/queries';
import {AppText, Card, type IconName, QueryView, SectionTitle} from '../../components';

/** How many rows of a ranking its card shows. */
export const CARD_ROW_COUNT = 5;

interface DashboardCardProps<Data> {
  icon: IconName;
  title: string;
  tabs?: ReactNode;
  query: RecordQuery<Data>;
  isEmpty(data: Data): boolean;
  emptyText: string;
  children(data: Data): ReactNode;
}

export function DashboardCard<Data>({
  icon,
  title,
  tabs,
  query,
  isEmpty,
  emptyText,
  children,
}: DashboardCardProps<Data>): ReactElement {
  return (
    <Card>
      <SectionTitle icon={icon} title={title} />
      {tabs}
      <QueryView query={query}>
        {data =>
          isEmpty(data) ? (
            <AppText color="textMuted">{emptyText}</AppText>
          ) : (
            <View>{children(data)}</View>
          )
        }
      </QueryView>
    </Card>
  );
}
