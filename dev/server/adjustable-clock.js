/** A running clock that can be set to any instant. */
export function createAdjustableClock() {
    let offsetMs = 0;
    return {
        now: () => new Date(Date.now() + offsetMs),
        setTime(instant) {
            offsetMs = new Date(instant).getTime() - Date.now();
        },
    };
}
