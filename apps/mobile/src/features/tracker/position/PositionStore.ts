import { deriveRecordId, positionSchema, type TypedRecord } from '@crochet/contracts';
import { z } from 'zod';

import type { Clock } from '../../../services/Clock';
import type { Stores } from '../../../storage/openStores';
import type { ValueKey } from '../../../storage/ValueStore';
import { createCursor, type Cursor, getPosition, getSectionCopyKey, isSamePosition, resolvePosition } from './cursor';
import type { TapUnit } from './focus';
import { retreatCursor } from './moves';
import { isSameSectionCopy, type SectionCopyKey } from './sectionCopies';

const MAX_UNDOABLE_JUMP_COUNT = 30;

const jumpsSchema = z.array(z.object({ origin: positionSchema, destination: positionSchema }));
type Jump = z.infer<typeof jumpsSchema>[number];

/**
 * Writes the positions of one project.
 *
 * A tap is undone by its inverse, so it needs no log. A jump discards the stitch count, so it is logged on the device
 * and can be undone after a restart.
 */
export class PositionStore {
  private readonly jumpsKey: ValueKey<Jump[]>;

  constructor(
    private readonly stores: Pick<Stores, 'recordStore' | 'accountValueStore'>,
    private readonly clock: Clock,
    private readonly projectId: string,
  ) {
    this.jumpsKey = { name: `positionJumps/${projectId}`, schema: jumpsSchema, defaultValue: [] };
  }

  /** Returns the stored position of the section copy that `cursor` is in, or its start if it has none. */
  reloadCursor(cursor: Cursor): Cursor {
    const record = this.findRecord(getSectionCopyKey(cursor));
    return record ? resolvePosition(cursor.sequence?.pattern ?? null, record.data) : createCursor(cursor.sequence);
  }

  saveCursor(cursor: Cursor): Cursor {
    const { projectId } = this;
    const position = getPosition(cursor);
    const id =
      this.findRecord(position)?.id ??
      deriveRecordId('projectPosition', projectId, position.sectionId, position.copyIndex);
    // `countedAt` selects the section copy that opens next time, so it must increase even when the clock is behind.
    const earliestTimes = this.listRecords().map(({ data }) => Date.parse(data.countedAt) + 1);
    const countedAt = new Date(Math.max(this.clock.getTime(), ...earliestTimes)).toISOString();
    this.stores.recordStore.saveRecord('projectPosition', id, { ...position, projectId, countedAt });
    return cursor;
  }

  saveJump(destination: Cursor): Cursor {
    const jump = { origin: getPosition(this.reloadCursor(destination)), destination: getPosition(destination) };
    this.setJumps([...this.getJumps(), jump].slice(-MAX_UNDOABLE_JUMP_COUNT));
    return this.saveCursor(destination);
  }

  /** Reverts the jump that led to `cursor`, or else one tap. Returns the new cursor, or `null` at the start. */
  undoMove(cursor: Cursor, tapUnit: TapUnit): Cursor | null {
    const previousCursor = this.popJumpOrigin(cursor) ?? retreatCursor(cursor, tapUnit);
    return previousCursor && this.saveCursor(previousCursor);
  }

  private listRecords(): readonly TypedRecord<'projectPosition'>[] {
    return this.stores.recordStore.listRecords('projectPosition', this.projectId);
  }

  private findRecord(key: SectionCopyKey): TypedRecord<'projectPosition'> | undefined {
    return this.listRecords().find(({ data }) => isSameSectionCopy(data, key));
  }

  private popJumpOrigin(cursor: Cursor): Cursor | null {
    const position = getPosition(cursor);
    const jumps = this.getJumps();
    const jump = jumps.findLast(({ destination }) => isSameSectionCopy(destination, position));
    if (!jump || !isSamePosition(jump.destination, position)) {
      return null;
    }
    this.setJumps(jumps.filter((candidate) => candidate !== jump));
    return resolvePosition(cursor.sequence?.pattern ?? null, jump.origin);
  }

  private getJumps(): Jump[] {
    return this.stores.accountValueStore.getValue(this.jumpsKey);
  }

  private setJumps(jumps: Jump[]): void {
    this.stores.accountValueStore.setValue(this.jumpsKey, jumps);
  }
}
