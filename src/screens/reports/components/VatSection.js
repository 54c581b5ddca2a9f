import {Card} from '~components/base/Card';
import {Text} from '~components/base/Text';
import {Section} from '~components/layout/Section';
import {SectionHeading} from '~components/layout/SectionHeading';
import {Figures} from '~components/ledger/Figures';
import {listVatLines} from '~formatting/report';
import {ar} from '~translations/ar';

import {useOpenFigure} from '../hooks/useOpenFigure';

export const VatSection = ({report, monthRange}) => {
  const openFigure = useOpenFigure(monthRange);
  const figures = listVatLines(report).map(({figure, amount}) => ({
    label: ar.reports.vatColumns[figure],
    amount,
    onPress: () => openFigure(figure),
  }));

  return (
    <>
      <SectionHeading title={ar.vat.title} />
      <Section>
        <Card>
          <Figures figures={figures} />
          <Text variant="small" color="textSecondary">
            {ar.reports.vatNote}
          </Text>
        </Card>
      </Section>
    </>
  );
};
