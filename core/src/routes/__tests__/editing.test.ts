import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { changeDraft, createDraft, redoChange, undoChange } from '../draft';
import { applyStopEdit, type StopEdit } from '../stopEdits';

function buildStop(lat: number) {
  return { lat, lon: -120 };
}

describe('applyStopEdit', () => {
  it.each<[StopEdit, number[], number[]]>([
    [{ kind: 'add', stop: buildStop(9) }, [1, 2], [1, 2, 9]],
    [{ kind: 'insert', stopIndex: 1, stop: buildStop(9) }, [1, 2], [1, 9, 2]],
    [{ kind: 'move', stopIndex: 1, stop: buildStop(9) }, [1, 2, 3], [1, 9, 3]],
    [{ kind: 'move', stopIndex: 0, stop: buildStop(9) }, [1, 2, 3, 1], [9, 2, 3, 9]],
    [{ kind: 'remove', stopIndex: 1 }, [1, 2, 3], [1, 3]],
    [{ kind: 'remove', stopIndex: 2 }, [1, 2, 3, 2, 1], [1, 2, 1]],
    [{ kind: 'reverse' }, [1, 2, 3], [3, 2, 1]],
    [{ kind: 'outAndBack' }, [1, 2, 3], [1, 2, 3, 2, 1]],
    [{ kind: 'closeLoop' }, [1, 2, 3], [1, 2, 3, 1]],
    [{ kind: 'clear' }, [1, 2], []],
  ])('with %j turns %j into %j', (edit, latitudes, expectedLatitudes) => {
    expect(applyStopEdit(latitudes.map(buildStop), edit)).toEqual(expectedLatitudes.map(buildStop));
  });

  it.each<[string, StopEdit, number[]]>([
    ['a 26th stop', { kind: 'add', stop: buildStop(30) }, range(25)],
    ['a return that exceeds 25 stops', { kind: 'outAndBack' }, range(14)],
    ['a return on a closed route', { kind: 'outAndBack' }, [1, 2, 3, 1]],
    ['closing a closed loop', { kind: 'closeLoop' }, [1, 2, 3, 1]],
    ['a loop of two stops', { kind: 'closeLoop' }, [1, 2]],
  ])('rejects %s', (_label, edit, latitudes) => {
    expect(applyStopEdit(latitudes.map(buildStop), edit)).toBeNull();
  });
});

describe('the undo history', () => {
  const draft = changeDraft(createDraft(), { stops: [buildStop(1)] });

  it('restores the previous request on undo', () => {
    expect(undoChange(draft).request).toEqual({ stops: [], avoidPrivateLand: true });
  });

  it('restores an undone change on redo', () => {
    expect(redoChange(undoChange(draft))).toEqual(draft);
  });

  it('drops undone changes on a new change', () => {
    expect(changeDraft(undoChange(draft), { avoidPrivateLand: false }).redoStack).toEqual([]);
  });
});
