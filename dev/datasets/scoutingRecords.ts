import type {WriteOperation} from '../../src/database/operations';
import type {DatasetOptions} from './dataset';

export const prepareScoutingRecords: (options: DatasetOptions) => WriteOperation[] = () => [];
