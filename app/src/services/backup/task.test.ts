import { runTask } from './task';

afterEach(() => jest.restoreAllMocks());

test('a long task reports its progress and lets a timer cancel it', async () => {
  let nowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
  const controller = new AbortController();
  const onProgress = jest.fn();
  setTimeout(() => controller.abort(), 0);

  const result = await runTask({ signal: controller.signal, onProgress }, (task) => {
    task.startPhase(0.5, 1);
    return task.visitItems([1, 2, 3, 4], () => (nowMs += 100));
  });
  expect(result).toEqual({ ok: false, error: { kind: 'canceled' } });
  expect(onProgress.mock.calls).toEqual([[0.625]]);
});
