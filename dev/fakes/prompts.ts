import type { PermissionName } from '@portside/core';

export type PromptRequest =
  | { kind: 'deletion'; assetIds: string[] }
  | { kind: 'permission'; name: PermissionName }
  | { kind: 'drivePicker' };

/** `limit` grants limited access at a permission prompt, and accepts any other prompt. */
export type PromptAnswer = 'accept' | 'decline' | 'limit';
export type PromptMode = PromptAnswer | 'pending';
export type PromptModes = Record<PromptRequest['kind'], PromptMode>;
export type PromptRecord = PromptRequest & { answer: PromptAnswer | null };
export type ShowPrompt = (request: PromptRequest) => Promise<PromptAnswer>;

/** The system's prompts. Each is answered at once, or in mode `pending` by `controls.answer`. */
export function createFakePrompts(initialModes: Partial<PromptModes>, onChange: () => void) {
  const modes: PromptModes = {
    deletion: 'accept',
    permission: 'accept',
    drivePicker: 'accept',
    ...initialModes,
  };
  const history: PromptRecord[] = [];
  const queue: { record: PromptRecord; resolve: (answer: PromptAnswer) => void }[] = [];

  const showPrompt: ShowPrompt = (request) =>
    new Promise((resolve) => {
      const mode = modes[request.kind];
      const record = { ...request, answer: mode === 'pending' ? null : mode };
      history.push(record);
      if (mode === 'pending') queue.push({ record, resolve });
      else resolve(mode);
      onChange();
    });

  const controls = {
    setMode(kind: PromptRequest['kind'], mode: PromptMode) {
      modes[kind] = mode;
      onChange();
    },
    getModes: (): PromptModes => ({ ...modes }),
    /** The oldest unanswered prompt. */
    getPending: (): PromptRecord | null => queue[0]?.record ?? null,
    /** Every prompt that was shown, oldest first. */
    getHistory: (): PromptRecord[] => [...history],
    answer(answer: PromptAnswer) {
      const pending = queue.shift();
      if (!pending) throw new Error(`no pending prompt for answer ${answer}`);
      pending.record.answer = answer;
      pending.resolve(answer);
      onChange();
    },
  };

  return { showPrompt, controls };
}
