import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {useScreenLayout} from '../../../components/useScreenLayout';
import {NO_FINDINGS_MESSAGE, type ScoutingReport} from '../../../domain/analytics/scoutingReport';
import {spacing} from '../../../theme/layout';
import {BreakoutDiagram} from '../diagrams/BreakoutDiagram';
import {useCardLayout} from '../useCardLayout';
import {FindingRow} from './FindingRow';

const MAX_DIAGRAM_HEIGHT = 420;

export function ReportBody({report}: {report: ScoutingReport}): ReactElement {
  const {isWide, diagramWidth} = useCardLayout();
  return (
    <>
      <ReportHeading report={report} />
      <Card style={[styles.card, isWide && styles.wideCard]}>
        <View style={[styles.breakout, {width: diagramWidth}]}>
          <View accessible accessibilityHint={report.breakout?.label}>
            <AppText variant="overline" color="secondaryText">
              Most common breakout
            </AppText>
            <AppText variant="bodyStrong">{report.breakoutSummary}</AppText>
          </View>
          <BreakoutDiagram
            layout={report.event.layout}
            breakout={report.breakout}
            maxWidth={diagramWidth}
            maxHeight={MAX_DIAGRAM_HEIGHT}
          />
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

function ReportHeading({report: {team, summary, sampleWarning}}: {report: ScoutingReport}): ReactElement {
  const {isShort} = useScreenLayout();
  return (
    <View>
      <View style={isShort && styles.compactHeading}>
        <AppText role="heading" variant={isShort ? 'title' : 'headline'} color="accent" numberOfLines={2}>
          {team.name}
        </AppText>
        <AppText color="secondaryText">{summary}</AppText>
      </View>
      {sampleWarning !== null && (
        <Row gap={6}>
          <Icon name="alert" size={18} color="break" />
          <AppText variant="bodyStrong" color="break" style={layoutStyles.shrink}>
            {sampleWarning}
          </AppText>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  compactHeading: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.gap},
  card: {gap: spacing.margin},
  wideCard: {flexDirection: 'row'},
  breakout: {gap: spacing.small},
  findings: {gap: spacing.gap},
});
