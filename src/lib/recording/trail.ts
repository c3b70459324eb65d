import { simplifyLine } from '../geo/simplify';
import type { Coordinate, Line } from '../geo/types';
import type { TrailPiece } from './types';

const TAIL_POINTS = 30;
const TAILS_PER_BLOCK = 30;
const TOLERANCE_M = 2;

/**
 * A fix redraws only the short tail. A full tail is simplified into the last block, and a full block never changes
 * again. Nothing here is changed in place, since the map and the store hold on to it.
 */
export interface Trail {
  readonly blocks: readonly TrailPiece[];
  readonly foldedTails: number;
  readonly tail: Line;
}

export const EMPTY_TRAIL: Trail = { blocks: [], foldedTails: 0, tail: [] };

export function beginLine(trail: Trail, coordinate: Coordinate): Trail {
  return foldTail(trail, [coordinate]);
}

export function extendLine(trail: Trail, coordinate: Coordinate): Trail {
  const { blocks, foldedTails, tail } = trail;
  if (tail.length > TAIL_POINTS) return foldTail(trail, tail.slice(-1).concat([coordinate]));
  return { blocks, foldedTails, tail: [...tail, coordinate] };
}

function foldTail({ blocks, foldedTails, tail }: Trail, nextTail: Line): Trail {
  if (tail.length === 0) return { blocks, foldedTails, tail: nextTail };
  const index = Math.floor(foldedTails / TAILS_PER_BLOCK);
  const lines = joinLines([...(blocks[index]?.lines ?? []), simplifyLine(tail, TOLERANCE_M)]);
  return {
    blocks: [...blocks.slice(0, index), { id: `block-${index}`, lines }],
    foldedTails: foldedTails + 1,
    tail: nextTail,
  };
}

/** Parts of one line share the very coordinate at which it was cut. */
function joinLines(parts: readonly Line[]): Line[] {
  const lines: Line[] = [];
  for (const part of parts) {
    const line = lines[lines.length - 1];
    if (line && line[line.length - 1] === part[0]) line.push(...part.slice(1));
    else lines.push([...part]);
  }
  return lines;
}

export function piecesOf({ blocks, tail }: Trail): TrailPiece[] {
  return tail.length > 0 ? [...blocks, { id: 'tail', lines: [tail] }] : [];
}

export function linesOf(trail: Trail): Line[] {
  return joinLines(foldTail(trail, []).blocks.flatMap((block) => block.lines));
}
