import {Q} from '@nozbe/watermelondb';
import type {Observable} from 'rxjs';

import {groupBy} from '../../domain/groupBy';
import type {EventData, EventOverview, EventSummary, LatestEvent} from '../../domain/scouting/eventData';
import type {Game, ScoutingEvent, Team} from '../../domain/scouting/scoutingEvent';
import type {AppDatabase} from '../AppDatabase';
import {prepareDelete, prepareSave, type WriteOperation} from '../operations';
import {prepareDeleteMatching} from '../prepareDeleteMatching';
import {draftsTable} from '../tables/appTables';
import {pointChoicesTable} from '../tables/backupTables';
import {
  eventsTable,
  gamesTable,
  SCOUTING_TABLES,
  scoutPointsTable,
  teamsTable,
} from '../tables/scoutingTables';
import type {PointDraftRepository} from './PointDraftRepository';
import {attachMarks, prepareDeletePoints} from './pointQueries';

const NEWEST_EVENT_FIRST = [Q.sortBy('date', Q.desc), Q.sortBy('updatedAt', Q.desc)];

export function getLayoutDraftId(eventId: string): string {
  return `eventLayout.${eventId}`;
}

/** Stores events with their teams and games. Each delete cascades in one batch. */
export class EventRepository {
  constructor(
    private readonly database: AppDatabase,
    private readonly draftRepository: PointDraftRepository,
  ) {}

  /** Emits all events, newest first. */
  observeEvents(): Observable<ScoutingEvent[]> {
    return this.database.observeQuery([eventsTable], () => this.listEvents());
  }

  /** Emits null if no event has `eventId`. */
  observeEvent(eventId: string): Observable<ScoutingEvent | null> {
    return this.database.observeQuery([eventsTable], () => this.database.findRecord(eventsTable, eventId));
  }

  /** Emits whether the event's layout has unsaved changes. */
  observeHasLayoutDraft(eventId: string): Observable<boolean> {
    const clause = Q.where('id', getLayoutDraftId(eventId));
    return this.database.observeQuery(
      [draftsTable],
      async () => (await this.database.countRecords(draftsTable, clause)) > 0,
    );
  }

  /** Emits all events with their counts, newest first. */
  observeEventSummaries(): Observable<EventSummary[]> {
    return this.observeScoutingTables(async () =>
      Promise.all((await this.listEvents()).map(event => this.summarizeEvent(event))),
    );
  }

  /** Emits the newest event with its latest point. It reads one event, one point and that point's marks. */
  observeLatestEvent(): Observable<LatestEvent | null> {
    return this.observeScoutingTables(async () => {
      const [event] = await this.listEvents(Q.take(1));
      if (!event) return null;
      const points = await this.database.listRecords(
        scoutPointsTable,
        Q.where('eventId', event.id),
        Q.sortBy('createdAt', Q.desc),
        Q.take(1),
      );
      const [latestPoint = null] = await attachMarks(this.database, points);
      return {...(await this.summarizeEvent(event)), latestPoint};
    });
  }

  /** Emits null if no event has `eventId`. */
  observeEventOverview(eventId: string): Observable<EventOverview | null> {
    return this.observeScoutingTables(() => this.findEventOverview(eventId));
  }

  /** Reads a whole event with one query per table. Emits null if no event has `eventId`. */
  observeEventData(eventId: string): Observable<EventData | null> {
    return this.observeScoutingTables(async () => {
      const overview = await this.findEventOverview(eventId);
      if (!overview) return null;
      const points = await attachMarks(this.database, overview.points, Q.where('eventId', eventId));
      return {...overview, points};
    });
  }

  /** Commits `otherOperations` in the same batch. */
  saveEvent(event: ScoutingEvent, otherOperations: readonly WriteOperation[] = []): Promise<void> {
    return this.database.writeBatch([prepareSave(eventsTable, event), ...otherOperations]);
  }

  saveTeam(team: Team): Promise<void> {
    return this.database.writeBatch([prepareSave(teamsTable, team)]);
  }

  /** Saves `team`, which may be new, in the same batch. */
  saveGame(game: Game, team: Team): Promise<void> {
    return this.database.writeBatch([prepareSave(teamsTable, team), prepareSave(gamesTable, game)]);
  }

  deleteEvent(eventId: string): Promise<void> {
    const clause = Q.where('eventId', eventId);
    return this.database.writeBatch(async () => [
      prepareDelete(eventsTable, eventId),
      prepareDelete(draftsTable, getLayoutDraftId(eventId)),
      ...(await prepareDeleteMatching(this.database, [teamsTable, pointChoicesTable], clause)),
      ...(await this.prepareDeleteGames(clause)),
    ]);
  }

  deleteTeam(teamId: string): Promise<void> {
    return this.database.writeBatch(async () => [
      prepareDelete(teamsTable, teamId),
      ...(await this.prepareDeleteGames(Q.where('teamId', teamId))),
    ]);
  }

  deleteGame(gameId: string): Promise<void> {
    return this.database.writeBatch(() => this.prepareDeleteGames(Q.where('id', gameId)));
  }

  private observeScoutingTables<Value>(readValue: () => Promise<Value>): Observable<Value> {
    return this.database.observeQuery(SCOUTING_TABLES, () => this.database.readConsistently(readValue));
  }

  private listEvents(...clauses: Q.Clause[]): Promise<ScoutingEvent[]> {
    return this.database.listRecords(eventsTable, ...NEWEST_EVENT_FIRST, ...clauses);
  }

  private async summarizeEvent(event: ScoutingEvent): Promise<EventSummary> {
    const clause = Q.where('eventId', event.id);
    const [teamCount, pointCount] = await Promise.all([
      this.database.countRecords(teamsTable, clause),
      this.database.countRecords(scoutPointsTable, clause),
    ]);
    return {event, teamCount, pointCount};
  }

  private async findEventOverview(eventId: string): Promise<EventOverview | null> {
    const clause = Q.where('eventId', eventId);
    const [event, teams, games, points] = await Promise.all([
      this.database.findRecord(eventsTable, eventId),
      this.database.listRecords(teamsTable, clause),
      this.database.listRecords(gamesTable, clause, Q.sortBy('createdAt')),
      this.database.listRecords(scoutPointsTable, clause, Q.sortBy('number')),
    ]);
    if (!event) return null;
    const pointsByGameId = groupBy(points, point => point.gameId);
    return {
      event,
      teams: teams.sort((first, second) => first.name.localeCompare(second.name)),
      games,
      points: games.flatMap(game => pointsByGameId.get(game.id) ?? []),
    };
  }

  /** Returns the deletions of the games that match `clause`, with their points, marks and drafts. */
  private async prepareDeleteGames(clause: Q.Clause): Promise<WriteOperation[]> {
    const gameIds = await this.database.listIds(gamesTable, clause);
    const pointIds = await this.database.listIds(scoutPointsTable, Q.where('gameId', Q.oneOf(gameIds)));
    return [
      ...gameIds.map(id => prepareDelete(gamesTable, id)),
      ...(await prepareDeletePoints(this.database, pointIds)),
      ...(await this.draftRepository.prepareDeleteGameDrafts(gameIds)),
    ];
  }
}
