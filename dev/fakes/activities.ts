import type { FakeWindows } from './core/windows';

/** Pauses the window behind another app's activity. As on Android, the result arrives before the window resumes. */
export function requestActivityResult<Result>(
  { activityStack, openExternalScreen }: FakeWindows,
  title: string,
  getResult: () => Result | Promise<Result>,
): Promise<Result> {
  const screen = { title };
  openExternalScreen(screen);
  const result = Promise.resolve().then(getResult);
  void Promise.allSettled([result]).then(() =>
    activityStack.set(activityStack.get().filter(activity => activity !== screen)),
  );
  return result;
}
