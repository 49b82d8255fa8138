import type {Observable} from 'rxjs';

import type {DrillPreset} from '../domain/drill/drillPreset';
import type {AppDatabase} from './AppDatabase';
import {prepareDelete, prepareSave} from './operations';
import {drillPresetsTable} from './tables/drillTables';

export class DrillPresetRepository {
  constructor(private readonly database: AppDatabase) {}

  /** Emits the user's own presets and then the built-in ones, each sorted by name. */
  observePresets(): Observable<DrillPreset[]> {
    return this.database.observeQuery([drillPresetsTable], async () => {
      const presets = await this.database.listRecords(drillPresetsTable);
      return presets.sort(
        (first, second) =>
          Number(first.builtIn) - Number(second.builtIn) || first.name.localeCompare(second.name),
      );
    });
  }

  savePresets(presets: readonly DrillPreset[]): Promise<void> {
    return this.database.writeBatch(presets.map(preset => prepareSave(drillPresetsTable, preset)));
  }

  /** The preset's sessions are kept. */
  deletePreset(presetId: string): Promise<void> {
    return this.database.writeBatch([prepareDelete(drillPresetsTable, presetId)]);
  }
}
