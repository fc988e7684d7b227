import { roundSizeCm } from '@crochet/geometry/math';
import type {
  Assembly,
  AssemblyPiece,
  Detail,
  PieceAttachment,
  PieceLocation,
  PieceLocations,
  PieceShape,
} from '@crochet/pattern';

import { isResized, type PieceDraft } from '../piece';
import { markOriginalFigures } from './prose';
import { renumberMentions, type RowNumberMap } from './rowNumbers';

/** Factors by which the finished item grows, sideways and upwards. */
export interface ItemScales {
  horizontal: number;
  vertical: number;
}

interface SectionChange {
  name: string;
  draft: PieceDraft;
  /** That of the original. Left to be inferred, it could change with the proportions. */
  shape: PieceShape | undefined;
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

function updateNote(note: string | undefined, { mapRowNumber }: Change): string | undefined {
  return note && markOriginalFigures(renumberMentions(note, mapRowNumber));
}

function moveAttachment(attachment: PieceAttachment, change: Change): PieceAttachment {
  const { at, by, note } = attachment;
  // A handle keeps its length, so its ends cannot move further apart.
  const horizontal = by === 'ends' ? Math.min(1, change.horizontal) : change.horizontal;
  return { ...attachment, at: at && moveLocations(at, { ...change, horizontal }), note: updateNote(note, change) };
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
    shape: change.shape,
    motifs: motifs && { ...motifs, ...draft.motifGrid },
    front: front && { round: mapRowNumber(front.round), stitch: front.stitch * draft.scales.stitches },
    cuffCm: cuffCm && roundSizeCm(cuffCm * vertical),
    flapRows: flapRows && Math.max(1, mapRowNumber(lastRowNumber) - mapRowNumber(lastRowNumber - flapRows)),
    note: updateNote(piece.note, change),
    details: details?.map((detail) => ({ ...moveDetail(detail, change), note: updateNote(detail.note, change) })),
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
      attach: attach && parentChange ? moveAttachment(attach, parentChange) : attach,
    };
  });
  return { ...assembly, pieces };
}
