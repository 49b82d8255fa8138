import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {ZoomButtons} from '../../../components/field/ZoomButtons';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {Screen} from '../../../components/Screen';
import {spacing} from '../../../theme/layout';
import {BoardField} from './BoardField';
import {BoardHeader} from './BoardHeader';
import type {BoardSaveProps, BoardViewportProps} from './BoardProps';
import {ClearButton, EndButton, ZoomToggle} from './BoardTools';
import {ModePicker} from './ModePicker';
import {ResultPicker} from './ResultPicker';
import {SaveButtons} from './SaveButtons';
import {StatusRow} from './StatusRow';

type LayoutProps = BoardViewportProps & BoardSaveProps;

/** The field takes the whole width. No control lies over it, where it would cover a bunker. */
export function PortraitLayout({board, viewport, onSave}: LayoutProps): ReactElement {
  return (
    <Screen
      isScrollable={false}
      header={<BoardHeader board={board} extraAction={<ClearButton board={board} />} />}
    >
      <View style={styles.column}>
        <BoardField board={board} viewport={viewport} />
        <StatusRow board={board} />
        <ModePicker board={board} />
        <Row align="stretch" gap={6}>
          <EndButton board={board} />
          <ZoomToggle viewport={viewport} />
          <View style={layoutStyles.fill}>
            <ResultPicker board={board} />
          </View>
        </Row>
        <SaveButtons onSave={onSave} />
      </View>
    </Screen>
  );
}

/** The height limits the field, so the tools use the width beside it. */
export function ShortPortraitLayout({board, viewport, onSave}: LayoutProps): ReactElement {
  return (
    <Screen isScrollable={false} header={<BoardHeader board={board} />}>
      <View style={[styles.column, styles.shortColumn]}>
        <Row align="stretch" style={layoutStyles.fill}>
          <BoardField board={board} viewport={viewport} />
          <View style={styles.toolColumn}>
            <EndButton board={board} style={styles.tool} />
            <ZoomToggle viewport={viewport} style={styles.tool} />
            <ClearButton board={board} fill="control" style={styles.tool} />
          </View>
        </Row>
        <StatusRow board={board} />
        <ModePicker board={board} />
        <ResultPicker board={board} />
        <SaveButtons onSave={onSave} />
      </View>
    </Screen>
  );
}

export function LandscapeLayout({board, viewport, onSave}: LayoutProps): ReactElement {
  return (
    <Screen isScrollable={false} isFullWidth>
      <Row align="stretch" gap={spacing.tiny} style={layoutStyles.fill}>
        <View style={[styles.column, styles.fieldColumn]}>
          <BoardField board={board} viewport={viewport} />
        </View>
        <ScrollView bounces={false} style={styles.panel} contentContainerStyle={styles.panelContent}>
          <BoardHeader board={board} />
          <Row align="stretch" gap={6}>
            <EndButton board={board} isWide style={styles.tool} />
            <ZoomButtons viewport={viewport} />
            <ClearButton board={board} fill="control" />
          </Row>
          <View style={styles.panelStatus}>
            <StatusRow board={board} />
          </View>
          <ModePicker board={board} />
          <ResultPicker board={board} />
          <SaveButtons onSave={onSave} />
        </ScrollView>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {flex: 1, gap: spacing.small},
  shortColumn: {gap: spacing.tiny},
  toolColumn: {gap: spacing.tiny},
  tool: {flexGrow: 1},
  fieldColumn: {paddingTop: spacing.gap},
  panel: {flexGrow: 0, flexShrink: 0, width: 324, marginRight: -spacing.gap},
  panelContent: {flexGrow: 1, gap: 6, paddingHorizontal: spacing.gap},
  panelStatus: {flexGrow: 1, justifyContent: 'flex-end'},
});
