import type { Page } from '@playwright/test';

/** Runs in the page before the app, and listens where React's developer tools do. */
export function watchRenders() {
  const PERFORMED_WORK = 1;
  const renders = (globalThis.renders = []);

  function visit(fiber, card) {
    const { role, 'aria-label': label } = fiber.memoizedProps ?? {};
    const within = card ?? (role === 'group' ? label : null);
    if (typeof fiber.type !== 'string' && fiber.flags & PERFORMED_WORK) renders.push(within);
    if (fiber.child === fiber.alternate?.child) return;
    for (let child = fiber.child; child; child = child.sibling) visit(child, within);
  }

  globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_, root) => visit(root.current, null),
  };
}

/** How many components have rendered since the last call, and in which class cards. */
export async function takeRenders(page: Page) {
  const renders = await page.evaluate(() => globalThis.renders.splice(0));
  return { count: renders.length, cards: [...new Set(renders.filter(Boolean))] };
}
