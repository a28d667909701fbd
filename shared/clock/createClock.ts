import type { Shelf } from '@/shared/device/shelf';

type ClockMemory = { offset: number; floor: number };

type TimeSource = { wall(): number; steady(): number };

const DEVICE: TimeSource = { wall: () => Date.now(), steady: () => performance.now() };

/** The server's time as best the device knows it. Only the server can make it go back. */
export function createClock(memory: Shelf<ClockMemory>, time = DEVICE) {
  let offset = 0;
  let floor = { value: 0, at: time.steady() };

  function setFloor(value: number) {
    floor = { value, at: time.steady() };
    return value;
  }

  function now() {
    const corrected = time.wall() + offset;
    const carried = floor.value + Math.max(0, Math.floor(time.steady() - floor.at));
    return corrected >= carried ? setFloor(corrected) : carried;
  }

  const save = () => memory.put('state', { offset, floor: now() });

  return {
    now,
    save,
    async restore() {
      const stored = await memory.get('state');
      offset = stored?.offset ?? 0;
      setFloor(stored?.floor ?? 0);
    },
    /** Call before a request, and give the returned function the time in its reply. */
    expectReply() {
      const sentAt = time.wall();
      return (serverTime: number) => {
        const receivedAt = time.wall();
        // A slow reply says little, so an offset that agrees with it is kept.
        if (serverTime < sentAt + offset || serverTime > receivedAt + offset)
          offset = serverTime - receivedAt;
        setFloor(receivedAt + offset);
      };
    },
  };
}

export type Clock = ReturnType<typeof createClock>;
