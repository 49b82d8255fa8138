import {Q} from '@nozbe/watermelondb';
import type {Observable} from 'rxjs';

import {
  getPresetId,
  type LeagueFormat,
  type PresetKey,
  type RuleSetPreset,
} from '../domain/match/matchConfig';
import {createDefaultSetup, type MatchSetup} from '../domain/match/matchSetup';
import type {AppDatabase} from './AppDatabase';
import {DraftRepository} from './DraftRepository';
import {prepareDelete, prepareSave} from './operations';
import {draftsTable} from './tables/appTables';
import {leagueFormatsTable, ruleSetPresetsTable} from './tables/matchTables';

export interface StoredSetups {
  /** The default setup until one has been stored. */
  lastSetup: MatchSetup;
  presets: RuleSetPreset[];
  savedFormats: LeagueFormat[];
}

export class MatchSetupRepository {
  private readonly lastSetupDrafts: DraftRepository<MatchSetup>;

  constructor(private readonly database: AppDatabase) {
    this.lastSetupDrafts = new DraftRepository(database, 'lastMatchSetup');
  }

  observeSetups(): Observable<StoredSetups> {
    return this.database.observeQuery([draftsTable, ruleSetPresetsTable, leagueFormatsTable], async () => {
      const [lastSetup, presets, savedFormats] = await Promise.all([
        this.lastSetupDrafts.findDraft(),
        this.database.listRecords(ruleSetPresetsTable),
        this.database.listRecords(leagueFormatsTable, Q.sortBy('updatedAt', Q.desc)),
      ]);
      return {lastSetup: lastSetup ?? createDefaultSetup(presets), presets, savedFormats};
    });
  }

  saveLastSetup(setup: MatchSetup): Promise<void> {
    return this.lastSetupDrafts.saveDraft(setup);
  }

  savePreset(preset: Omit<RuleSetPreset, 'id'>): Promise<void> {
    return this.database.writeBatch([prepareSave(ruleSetPresetsTable, {...preset, id: getPresetId(preset)})]);
  }

  deletePreset(key: PresetKey): Promise<void> {
    return this.database.writeBatch([prepareDelete(ruleSetPresetsTable, getPresetId(key))]);
  }

  saveFormat(format: LeagueFormat): Promise<void> {
    return this.database.writeBatch([prepareSave(leagueFormatsTable, format)]);
  }

  deleteFormat(formatId: string): Promise<void> {
    return this.database.writeBatch([prepareDelete(leagueFormatsTable, formatId)]);
  }
}
