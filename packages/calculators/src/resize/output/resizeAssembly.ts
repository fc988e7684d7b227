import type { Assembly, AssemblyPiece, Detail, PieceLocation, PieceLocations } from '@crochet/pattern';

import { isResized, type PieceDraft } from '../piece';
import type { RowNumberMap } from './rowNumbers';

/** Factors by which the finished item grows, sideways and upwards. */
export interface ItemScales {
  horizontal: number;
  vertical: number;
}

interface SectionChange {
  name: string;
  draft: PieceDraft;
  mapRowNumber: RowNumberMap;
}

type Change = SectionChange & ItemScales;

function scaleDistance(distance: number | undefined, scale: number): number | undefined {
  return distance && (Math.round(distance * scale) || distance);
}

function moveLocation(location: PieceLocation, { draft, mapRowNumber, horizontal, vertical }: Change): PieceLocation {
  const mapRows = (rows: PieceLocation['round']): PieceLocation['round'] =>
    Array.isArray(rows) ? [mapRowNumber(rows[0]), mapRowNumber(rows[1])] : rows && mapRowNumber(rows);
  return {
    ...location,
    round: mapRows(location.round),
    row: mapRows(location.row),
    stitch: scaleDistance(location.stitch, draft.scales.stitches),
    apart: scaleDistance(location.apart, horizontal),
    offset: scaleDistance(location.offset, horizontal),
    rise: scaleDistance(location.rise, vertical),
  };
}

function moveLocations(locations: PieceLocations, change: Change): PieceLocations {
  if (typeof locations === 'string') {
    return locations;
  }
  return Array.isArray(locations)
    ? locations.map((location) => moveLocation(location, change))
    : moveLocation(locations, change);
}

function moveDetail(detail: Detail, change: Change): Detail {
  if (detail.kind === 'drawstring') {
    return { ...detail, round: change.mapRowNumber(detail.round) };
  }
  return 'at' in detail ? { ...detail, at: moveLocations(detail.at, change) } : detail;
}

function resizeDefinition(piece: AssemblyPiece, change: Change): AssemblyPiece {
  const { motifs, front, cuffCm, flapRows, details } = piece;
  const { draft, mapRowNumber, vertical } = change;
  const lastRowNumber = draft.piece.rows.at(-1)?.stored.index ?? 0;
  return {
    ...piece,
    motifs: motifs && { ...motifs, ...draft.motifGrid },
    front: front && { round: mapRowNumber(front.round), stitch: front.stitch * draft.scales.stitches },
    cuffCm: cuffCm && Math.max(0.5, Math.round(2 * cuffCm * vertical) / 2),
    flapRows: flapRows && Math.max(1, mapRowNumber(lastRowNumber) - mapRowNumber(lastRowNumber - flapRows)),
    details: details?.map((detail) => moveDetail(detail, change)),
  };
}

/** Moves every position on a resized piece with its rows and stitches. */
export function resizeAssembly(
  assembly: Assembly,
  sectionChanges: readonly SectionChange[],
  scales: ItemScales,
): Assembly {
  const changes = sectionChanges.filter(({ draft }) => isResized(draft)).map((change) => ({ ...change, ...scales }));
  const pieces = assembly.pieces.map((piece) => {
    const { attach } = piece;
    const ownChange = changes.find(({ name }) => name === piece.name);
    const parentChange = changes.find(({ name }) => name === attach?.to);
    return {
      ...(ownChange ? resizeDefinition(piece, ownChange) : piece),
      attach: attach?.at && parentChange ? { ...attach, at: moveLocations(attach.at, parentChange) } : attach,
    };
  });
  return { ...assembly, pieces };
}
