import {map, type Observable} from 'rxjs';

import {buildScoutingReport} from '../../domain/analytics/scoutingReport';
import type {Services} from '../../services/createServices';
import type {ExportImage} from './ExportImage';
import {buildGameImages, buildPointImage} from './images/buildGameImages';
import {buildMatchImages} from './images/buildMatchImages';
import {buildReportImage} from './images/buildReportImage';
import type {ExportSubject} from './routes';

/** Emits the images of `subject`, or none if it has no points or does not exist. */
export function observeImages(
  {eventRepository, pointRepository, matchRepository, matchStore}: Services,
  subject: ExportSubject,
): Observable<ExportImage[]> {
  switch (subject.kind) {
    case 'game':
      return pointRepository.observeGameData(subject.gameId).pipe(
        map(data => {
          if (!data) return [];
          const point = data.points.find(({id}) => id === subject.pointId);
          return point ? [buildPointImage(data, point)] : buildGameImages(data);
        }),
      );
    case 'report':
      return eventRepository.observeEventData(subject.eventId).pipe(
        map(data => data && buildScoutingReport(data, subject.teamId)),
        map(report => (report ? [buildReportImage(report)] : [])),
      );
    case 'match':
      return matchRepository.observeMatch(subject.matchId).pipe(
        // A match of the current run is read from the store, because its save may have failed.
        map(record => matchStore.finishedMatches.find(match => match?.id === subject.matchId) ?? record),
        map(match => (match ? buildMatchImages(match) : [])),
      );
  }
}
