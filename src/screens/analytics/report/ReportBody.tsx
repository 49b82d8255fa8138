import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {NO_FINDINGS_MESSAGE, type ScoutingReport} from '../../../domain/analytics/scoutingReport';
import {spacing} from '../../../theme/layout';
import {BreakoutDiagram} from '../diagrams/BreakoutDiagram';
import {useCardLayout} from '../useCardLayout';
import {FindingRow} from './FindingRow';

export function ReportBody({report}: {report: ScoutingReport}): ReactElement {
  const {isWide, diagramLimits} = useCardLayout();
  return (
    <>
      <SampleSummary report={report} />
      <Card style={[styles.card, isWide && styles.wideCard]}>
        <View style={[styles.breakout, {width: diagramLimits.maxWidth}]}>
          <View accessible accessibilityHint={report.breakout?.label}>
            <AppText variant="overline" color="secondaryText">
              Most common breakout
            </AppText>
            <AppText variant="bodyStrong">{report.breakoutSummary}</AppText>
          </View>
          <BreakoutDiagram layout={report.event.layout} breakout={report.breakout} {...diagramLimits} />
        </View>
        <View style={[styles.findings, isWide && layoutStyles.fill]}>
          {report.findings.map(finding => (
            <FindingRow key={finding.kind} finding={finding} />
          ))}
          {report.findings.length === 0 && <AppText color="secondaryText">{NO_FINDINGS_MESSAGE}</AppText>}
        </View>
      </Card>
    </>
  );
}

function SampleSummary({report: {summary, sampleWarning}}: {report: ScoutingReport}): ReactElement {
  return (
    <View>
      <AppText variant="numberSmall">{summary}</AppText>
      {sampleWarning !== null && (
        <Row gap={6}>
          <Icon name="alert" size={18} color="break" />
          <AppText variant="bodyStrong" style={layoutStyles.shrink}>
            {sampleWarning}
          </AppText>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.margin},
  wideCard: {flexDirection: 'row'},
  breakout: {gap: spacing.small},
  findings: {gap: 10},
});
