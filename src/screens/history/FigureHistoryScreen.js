import {Text} from '~components/base/Text';
import {BackButton} from '~components/layout/BackButton';
import {HeaderPanel} from '~components/layout/HeaderPanel';
import {HeroAmount} from '~components/layout/HeroAmount';
import {Screen} from '~components/layout/Screen';
import {TopBar} from '~components/layout/TopBar';
import {EmptyPeriodState} from '~components/ledger/EmptyPeriodState';
import {ROUTES} from '~constants/routeNames';
import {formatAmount} from '~domain/money';
import {formatPeriod} from '~formatting/periods';
import {useFigureHistory} from '~hooks/useHistory';
import {useProject} from '~hooks/useProjects';
import {ar} from '~translations/ar';

import {HistoryList} from './components/HistoryList';

const isPartial = ({entry, amount}) => Math.abs(amount) !== entry.amount;

const getRowProps = row => ({
  amount: row.amount,
  amountColor: 'text',
  footnote: isPartial(row) && ar.figureHistory.grossAmount(formatAmount(row.entry.amount)),
});

/** The entries behind a project's net or a VAT figure, each showing its own part of the total. */
export const FigureHistoryScreen = ({navigation, route}) => {
  const {figure, monthRange, projectId} = route.params;
  const history = useFigureHistory(route.params);
  const project = useProject(projectId);
  const figureName = ar.reports.figures[figure];

  const header = (
    <HeaderPanel>
      <HeroAmount
        label={ar.reports.inPeriod(figureName, formatPeriod(monthRange))}
        amount={history.total}
      />
      {figure === 'net' && history.rows.some(isPartial) && (
        <Text variant="caption" color="onHeaderSecondary">
          {ar.figureHistory.netOfVat}
        </Text>
      )}
    </HeaderPanel>
  );

  return (
    <Screen>
      <TopBar
        hasPanel
        title={projectId ? ar.figureHistory.projectTitle : ar.vat.title}
        subtitle={project?.name}
        leading={<BackButton />}
        onSubtitlePress={() => navigation.push(ROUTES.projectDetail, {projectId})}
      />
      <HistoryList
        history={history}
        header={header}
        getRowProps={getRowProps}
        emptyState={<EmptyPeriodState />}
      />
    </Screen>
  );
};
