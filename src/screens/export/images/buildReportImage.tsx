import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../../../components/Icon';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import type {Finding} from '../../../domain/analytics/findings';
import {NO_FINDINGS_MESSAGE, type ScoutingReport} from '../../../domain/analytics/scoutingReport';
import {
  getReportImageSize,
  REPORT_CAPTION_HEIGHT,
  REPORT_DIAGRAM_SIZE,
  REPORT_ROW_HEIGHT,
} from '../../../domain/export/imageLayout';
import {estimateWidthEm} from '../../../domain/text/estimateWidthEm';
import {createFileName} from '../../../domain/text/fileName';
import {joinLabels} from '../../../domain/text/joinLabels';
import {spacing} from '../../../theme/layout';
import {BreakoutDiagram} from '../../analytics/diagrams/BreakoutDiagram';
import {FindingRow} from '../../analytics/report/FindingRow';
import type {ExportImage} from '../ExportImage';
import {ImageFrame} from './ImageFrame';
import {ImageText} from './ImageText';

/** The longest sentence, as `estimateWidthEm` counts it, that fits on two lines of the large font. */
const MAX_LARGE_FINDING_WIDTH_EM = 36;

export function buildReportImage(report: ScoutingReport): ExportImage {
  const {event, team, findings} = report;
  const size = getReportImageSize(Math.max(1, findings.length));
  return {
    fileName: createFileName([team.name, event.name, 'scouting report'], 'png'),
    size,
    content: (
      <ImageFrame
        width={size.width}
        context={joinLabels(['Scouting report', event.name])}
        date={event.date}
        title={team.name}
        subtitle={joinLabels([report.summary, report.sampleWarning])}
        pageLabel={null}
      >
        <View>
          <View style={styles.caption}>
            <ImageText variant="titleSmall">Most common breakout</ImageText>
            <Row gap={spacing.tiny}>
              <ImageText color="secondaryText" style={layoutStyles.fill}>
                {report.breakoutSummary}
              </ImageText>
              <Icon name="run" size={18} color="accent" />
              <ImageText variant="caption" color="secondaryText">
                Player off the break
              </ImageText>
            </Row>
          </View>
          <View style={REPORT_DIAGRAM_SIZE}>
            <BreakoutDiagram
              layout={event.layout}
              breakout={report.breakout}
              maxWidth={REPORT_DIAGRAM_SIZE.width}
              maxHeight={REPORT_DIAGRAM_SIZE.height}
            />
          </View>
        </View>
        <View>
          {findings.map(finding => (
            <ImageFinding key={finding.kind} finding={finding} />
          ))}
          {findings.length === 0 && <ImageText color="secondaryText">{NO_FINDINGS_MESSAGE}</ImageText>}
        </View>
      </ImageFrame>
    ),
  };
}

function ImageFinding({finding}: {finding: Finding}): ReactElement {
  const isLong =
    estimateWidthEm(finding.prefix + finding.subject + finding.suffix) > MAX_LARGE_FINDING_WIDTH_EM;
  return (
    <View style={styles.finding}>
      <FindingRow
        finding={finding}
        textProps={{allowFontScaling: false, style: isLong ? styles.smallText : styles.largeText}}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {height: REPORT_CAPTION_HEIGHT},
  finding: {height: REPORT_ROW_HEIGHT, justifyContent: 'center'},
  largeText: {fontSize: 19, lineHeight: 24},
  smallText: {fontSize: 14, lineHeight: 17},
});
