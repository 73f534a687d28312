import type { PreviewApp } from './PreviewApp';

/** Indexes into `preview.scenario.tools`. */
const TOOL_INDEXES = { doorLine: 0, spare: 1, smallerModel: 2, otherFamily: 3 } as const;

/** Unplugs every tool and stops on Connect. */
export async function unplugTools(app: PreviewApp) {
  await app.page.evaluate(() => {
    const { usb, tools } = preview.scenario;
    tools.forEach(tool => usb.detachTool(tool));
  });
  await app.waitForText('Plug in tool');
}

/** Stops on the Tool Home of the other tool. */
export async function swapTool(app: PreviewApp, toolName: keyof typeof TOOL_INDEXES) {
  await unplugTools(app);
  await app.page.evaluate(index => {
    preview.scenario.usb.attachTool(preview.scenario.tools[index]);
  }, TOOL_INDEXES[toolName]);
  await app.connectTool();
}

/** Goes from Tool Home to the review of the door line's snapshot. */
export async function reviewReplacement(app: PreviewApp) {
  await app.pressButton('Clone');
  await app.pressButton(/^Replace a tool/);
  await app.pressButton(/^Door line 3/);
}
