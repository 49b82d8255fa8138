import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Row} from '../../../components/Row';
import {IMAGE_GAP, IMAGE_HEADER_HEIGHT, IMAGE_MARGIN} from '../../../domain/export/imageLayout';
import {joinLabels} from '../../../domain/text/joinLabels';
import {formatLocalDate, type LocalDate} from '../../../domain/time/localDate';
import {useAppTheme} from '../../../theme/useAppTheme';
import {FittedText, ImageText} from './ImageText';

const PAGE_LABEL_WIDTH = 120;
const RECORD_WIDTH = 310;

interface Props {
  width: number;
  /** The event or format, shown with `date` above the title. */
  context: string;
  date: LocalDate;
  title: string;
  subtitle: string;
  /** Won and lost points, beside the title of a wide image. */
  record?: string;
  /** Null for the only image of an export. */
  pageLabel: string | null;
  children: ReactNode;
}

/** The margins and the header of every exported image. */
export function ImageFrame({
  width,
  context,
  date,
  title,
  subtitle,
  record,
  pageLabel,
  children,
}: Props): ReactElement {
  const {colors, palette} = useAppTheme();
  const contentWidth = width - 2 * IMAGE_MARGIN;
  const contextWidth = pageLabel === null ? contentWidth : contentWidth - PAGE_LABEL_WIDTH;
  const titleWidth = record === undefined ? contentWidth : contentWidth - RECORD_WIDTH;
  return (
    <View>
      <View style={[styles.header, {backgroundColor: colors.text, borderColor: palette.light.paint}]}>
        <Row gap={0} justify="space-between">
          <FittedText
            text={joinLabels([context, formatLocalDate(date)])}
            variant="overline"
            color="onFill"
            width={contextWidth}
            maxFontSize={18}
          />
          {pageLabel !== null && (
            <ImageText variant="overline" color="onFill">
              Image {pageLabel}
            </ImageText>
          )}
        </Row>
        <Row gap={0} justify="space-between">
          <FittedText text={title} variant="title" color="onFill" width={titleWidth} maxFontSize={39} />
          {record !== undefined && (
            <ImageText variant="number" color="onFill">
              {record}
            </ImageText>
          )}
        </Row>
        <FittedText text={subtitle} variant="overline" color="onFill" width={contentWidth} maxFontSize={19} />
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: IMAGE_HEADER_HEIGHT,
    justifyContent: 'center',
    borderBottomWidth: 5,
    paddingHorizontal: IMAGE_MARGIN,
  },
  content: {gap: IMAGE_GAP, paddingTop: IMAGE_GAP, paddingHorizontal: IMAGE_MARGIN},
});
