import {Q} from '@nozbe/watermelondb';
import type {Observable} from 'rxjs';

import type {PointAddress, PointDraft, PointDraftSummary} from '../../domain/scouting/pointDraft';
import type {AppDatabase} from '../AppDatabase';
import {DraftRepository} from '../DraftRepository';
import type {WriteOperation} from '../operations';
import {draftsTable} from '../tables/appTables';
import {gamesTable, teamsTable} from '../tables/scoutingTables';

const DRAFT_ID_PREFIX = 'scoutPoint-';

/** Stores unsaved points. Several can exist at once, because a scout alternates between games. */
export class PointDraftRepository {
  constructor(private readonly database: AppDatabase) {}

  findDraft(address: PointAddress): Promise<PointDraft | null> {
    return this.createRepository(address).findDraft();
  }

  observeDrafts(): Observable<PointDraftSummary[]> {
    return this.database.observeQuery([draftsTable, gamesTable, teamsTable], async () => {
      const summaries = await Promise.all((await this.listDrafts()).map(draft => this.summarizeDraft(draft)));
      return summaries.filter(summary => summary !== null);
    });
  }

  saveDraft(draft: PointDraft): Promise<void> {
    return this.createRepository(draft).saveDraft(draft);
  }

  deleteDraft(address: PointAddress): Promise<void> {
    return this.createRepository(address).deleteDraft();
  }

  prepareDeleteDraft(address: PointAddress): WriteOperation {
    return this.createRepository(address).prepareDeleteDraft();
  }

  async prepareDeleteGameDrafts(gameIds: readonly string[]): Promise<WriteOperation[]> {
    const drafts = await this.listDrafts();
    return drafts
      .filter(draft => gameIds.includes(draft.gameId))
      .map(draft => this.prepareDeleteDraft(draft));
  }

  private async listDrafts(): Promise<PointDraft[]> {
    const records = await this.database.listRecords(
      draftsTable,
      Q.where('id', Q.like(`${DRAFT_ID_PREFIX}%`)),
    );
    return records.map(record => record.value as PointDraft);
  }

  private async summarizeDraft(draft: PointDraft): Promise<PointDraftSummary | null> {
    const game = await this.database.findRecord(gamesTable, draft.gameId);
    const team = game && (await this.database.findRecord(teamsTable, game.teamId));
    return game && team && {...draft, game, team};
  }

  private createRepository({gameId, pointId}: PointAddress): DraftRepository<PointDraft> {
    return new DraftRepository(this.database, `${DRAFT_ID_PREFIX}${pointId ?? gameId}`);
  }
}
