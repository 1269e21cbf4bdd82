// Real multi-touch, through Chromium's input pipeline.
const STEP = 24;
const [PAD_FINGER, OTHER_FINGER] = [0, 1];

/** Two hands on the Editor: one finger for the pad, and another for buttons. */
export async function hands(page) {
  const session = await page.context().newCDPSession(page);
  const down = new Map();
  const boxes = new Map();
  const send = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let downY = 0;

  /** The pad and the panel never move, so each is measured once. */
  async function box(testId) {
    if (!boxes.has(testId)) boxes.set(testId, await page.getByTestId(testId).boundingBox());
    return boxes.get(testId);
  }

  async function centre(testId) {
    const { x, y, width, height } = await box(testId);
    return { x: x + width / 2, y: y + height / 2 };
  }

  /** Where a sheet has just closed, the app takes a touch this soon for the second half of a double tap. */
  async function onceUnshielded(point) {
    const isShielded = ({ x, y }) => document.elementFromPoint(x, y)?.matches('[data-testid="tap-shield"]');
    while (await page.evaluate(isShielded, point)) await page.waitForTimeout(20);
    return point;
  }

  // A start or a move lists every finger; an end lists the ones that lift.
  function put(type, id, point) {
    down.set(id, { id, ...point });
    return send(type, [...down.values()]);
  }

  function raise(id) {
    const finger = down.get(id);
    down.delete(id);
    return send('touchEnd', [finger]);
  }

  const self = {
    /** How many times a finger has gone down. */
    touches: 0,
    box,
    centre,
    raise,
    touch(id, point) {
      self.touches++;
      return put('touchStart', id, point);
    },
    move: (id, point) => put('touchMove', id, point),

    /** Puts a finger on the pad, where there is room to drag `steps`. */
    async hold(steps = 0) {
      const { x, y } = await centre('pad');
      downY = y + (steps * STEP) / 2;
      await self.touch(PAD_FINGER, await onceUnshielded({ x, y: downY }));
    },
    /** Moves that finger to `steps` above where it went down. */
    dragTo: (steps) => self.move(PAD_FINGER, { x: down.get(PAD_FINGER).x, y: downY - steps * STEP }),
    lift: () => raise(PAD_FINGER),
    async interrupt() {
      down.clear();
      await send('touchCancel', []);
    },

    /** Taps panel keys, with or without a finger on the pad. */
    async tap(...testIds) {
      for (const testId of testIds) {
        await self.touch(OTHER_FINGER, await onceUnshielded(await centre(testId)));
        await raise(OTHER_FINGER);
      }
    },

    /** Both taps are sent without waiting, so that a busy machine cannot slow them into two single taps. */
    async doubleTap(testId) {
      const point = await centre(testId);
      const once = () => [self.touch(OTHER_FINGER, point), raise(OTHER_FINGER)];
      await Promise.all([...once(), ...once()]);
    },

    /** Taps once at each time, in ms. The touches carry those times, however late the page gets them. */
    async tapAt(point, times) {
      const start = Date.now();
      const sent: Promise<unknown>[] = [];
      for (const time of times) {
        await new Promise((resolve) => setTimeout(resolve, start + time - Date.now()));
        const touch = { touchPoints: [{ id: OTHER_FINGER, ...point }], timestamp: (start + time) / 1000 };
        for (const type of ['touchStart', 'touchEnd'] as const)
          sent.push(session.send('Input.dispatchTouchEvent', { type, ...touch }));
      }
      await Promise.all(sent);
    },

    async longPress(testId, appears) {
      await self.touch(OTHER_FINGER, await centre(testId));
      await appears.waitFor();
      await raise(OTHER_FINGER);
    },

    /** Enters one note for each number: that many steps from the note before. */
    async enter(...steps) {
      for (const step of steps) {
        await self.hold(step);
        if (step !== 0) await self.dragTo(step);
        await self.lift();
      }
    },
  };
  return self;
}
