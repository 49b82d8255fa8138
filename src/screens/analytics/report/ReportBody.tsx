import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {RESULT_COLORS} from '../../../components/scouting/resultColors';
import {useScreenLayout} from '../../../components/useScreenLayout';
import {NO_FINDINGS_MESSAGE, type ScoutingReport} from '../../../domain/analytics/scoutingReport';
import {groupBy} from '../../../domain/groupBy';
import {scoutPointSchema} from '../../../domain/scouting/scoutPoint';
import {radius, spacing} from '../../../theme/layout';
import {useAppTheme} from '../../../theme/useAppTheme';
import {BreakoutDiagram} from '../diagrams/BreakoutDiagram';
import {useCardLayout} from '../useCardLayout';
import {FindingRow} from './FindingRow';

export function ReportBody({report}: {report: ScoutingReport}): ReactElement {
  const {isWide, diagramLimits} = useCardLayout();
  return (
    <>
      {report.sampleWarning !== null && <SampleWarning message={report.sampleWarning} />}
      <Card style={[styles.card, isWide && styles.wideCard]}>
        {!isWide && <TeamRecord report={report} />}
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
          {isWide && <TeamRecord report={report} />}
          {report.findings.map(finding => (
            <FindingRow key={finding.kind} finding={finding} />
          ))}
          {report.findings.length === 0 && <AppText color="secondaryText">{NO_FINDINGS_MESSAGE}</AppText>}
        </View>
      </Card>
    </>
  );
}

function TeamRecord({report: {summary, points}}: {report: ScoutingReport}): ReactElement {
  const {colors} = useAppTheme();
  const {isNarrow} = useScreenLayout();
  const pointsByResult = groupBy(points, point => point.result);
  return (
    <View style={styles.record}>
      <AppText variant="numberSmall" style={isNarrow && styles.narrowSummary}>
        {summary}
      </AppText>
      <View aria-hidden style={styles.recordBar}>
        {scoutPointSchema.shape.result.options.map(result => (
          <View
            key={result}
            style={{
              flexGrow: pointsByResult.get(result)?.length,
              backgroundColor: colors[RESULT_COLORS[result]],
            }}
          />
        ))}
      </View>
    </View>
  );
}

function SampleWarning({message}: {message: string}): ReactElement {
  return (
    <Row gap={6}>
      <Icon name="alert" size={18} color="break" />
      <AppText variant="bodyStrong" style={layoutStyles.shrink}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.gap, paddingVertical: spacing.gap},
  wideCard: {flexDirection: 'row', gap: spacing.margin},
  breakout: {gap: spacing.small},
  findings: {gap: spacing.small},
  record: {gap: spacing.tiny},
  narrowSummary: {fontSize: 17},
  recordBar: {flexDirection: 'row', height: 7, borderRadius: radius.pill, overflow: 'hidden'},
});
