import type {PointDraftRepository} from '../../database/scouting/PointDraftRepository';
import type {PointRepository} from '../../database/scouting/PointRepository';
import type {GameData} from '../../domain/scouting/eventData';
import {dropMissingReferences} from '../../domain/scouting/itemReferences';
import {getNextPointNumber, proposeNextSide} from '../../domain/scouting/nextPoint';
import {
  createEmptyEntry,
  type PointAddress,
  type PointEntry,
  toEntry,
} from '../../domain/scouting/pointDraft';
import type {MarkedPoint} from '../../domain/scouting/scoutPoint';

export interface BoardRepositories {
  pointRepository: PointRepository;
  pointDraftRepository: PointDraftRepository;
}

export interface BoardData extends Omit<GameData, 'points'> {
  address: PointAddress;
  pointNumber: number;
  /** Null for a new point. */
  savedPoint: MarkedPoint | null;
  /** The entry that `savedPoint` stores. */
  savedEntry: PointEntry | null;
  /** The team's latest point with players before this one, in this game or else in another. */
  previousPoint: MarkedPoint | null;
  /** The draft if there is one, otherwise the saved point or an empty board. */
  initialEntry: PointEntry;
}

/** Rejects if the game or point at `address` does not exist. */
export async function loadBoardData(
  {pointRepository, pointDraftRepository}: BoardRepositories,
  address: PointAddress,
): Promise<BoardData> {
  const gameData = await pointRepository.findGameData(address.gameId);
  const savedPoint = gameData?.points.find(point => point.id === address.pointId) ?? null;
  if (!gameData || (address.pointId !== null && !savedPoint)) {
    throw new Error(`No record matches gameId ${address.gameId} and pointId ${address.pointId}`);
  }
  const {event, team, game, points} = gameData;
  const [draft, otherGamePoints] = await Promise.all([
    pointDraftRepository.findDraft(address),
    pointRepository.listOtherGamePoints(game),
  ]);
  const pointNumber = savedPoint?.number ?? getNextPointNumber(points);
  const earlierPoints = [...otherGamePoints, ...points.filter(point => point.number < pointNumber)];
  const savedEntry = savedPoint && toEntry(savedPoint);
  const draftEntry = draft && dropMissingReferences(event.layout, draft.entry);
  return {
    event,
    team,
    game,
    address,
    pointNumber,
    savedPoint,
    savedEntry,
    previousPoint: earlierPoints.findLast(point => point.players.length > 0) ?? null,
    initialEntry: draftEntry ?? savedEntry ?? createEmptyEntry(proposeNextSide(points)),
  };
}
