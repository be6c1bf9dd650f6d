import type { Page } from '@playwright/test';

type Fiber = {
  type: unknown;
  /** A function component's hook list, which React replaces on every render. */
  memoizedState: object | null;
  child: Fiber | null;
  sibling: Fiber | null;
};

declare global {
  var renderedComponentNames: string[];
}

/** Runs in the page. React reports each commit to the hook that its DevTools install. */
function installDevToolsHook() {
  const seenHookLists = new WeakSet<object>();

  function recordRenders(firstFiber: Fiber | null) {
    for (let fiber = firstFiber; fiber; fiber = fiber.sibling) {
      const { type, memoizedState } = fiber;
      if (
        typeof type === 'function' &&
        memoizedState &&
        !seenHookLists.has(memoizedState)
      ) {
        seenHookLists.add(memoizedState);
        window.renderedComponentNames.push(type.name);
      }
      recordRenders(fiber.child);
    }
  }

  Object.assign(window, {
    renderedComponentNames: [],
    __REACT_DEVTOOLS_GLOBAL_HOOK__: {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: (_rendererId: number, root: { current: Fiber }) =>
        recordRenders(root.current),
    },
  });
}

/** Call before opening the app. Components without hooks are not logged. */
export async function startRenderLog(page: Page) {
  await page.addInitScript(installDevToolsHook);
}

/** Returns the components that rendered since the last call. */
export function takeRenderedNames(page: Page): Promise<string[]> {
  return page.evaluate(() => [
    ...new Set(window.renderedComponentNames.splice(0)),
  ]);
}
