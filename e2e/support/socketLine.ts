import type { Page } from '@playwright/test';

/** Stands between a page and its next sockets, to cut the line, hold up what the page sends or lose the answers. */
export async function tapLine(page: Page) {
  let open = Promise.resolve();
  const line = {
    isDown: false,
    isDeaf: false,
    hangUp: () => Promise.resolve(),
    stall: () => void (open = new Promise((resolve) => (line.resume = resolve))),
    resume: () => {},
  };
  await page.routeWebSocket(/socket\.io/, (app) => {
    if (line.isDown) return app.close();
    const server = app.connectToServer();
    server.onMessage((frame) => line.isDeaf || app.send(frame));
    app.onMessage((frame) => open.then(() => server.send(frame)));
    line.hangUp = () => {
      // What was held up is lost with its connection.
      open = Promise.resolve();
      return app.close();
    };
  });
  return line;
}
