/* global performance -- React Native defines it. */

/**
 * Reads both clocks, as neither measures a duration alone. The user can set the wall clock. Uptime
 * cannot be set, but it pauses while the phone sleeps and starts again from 0 at boot.
 */
export const readClock = () => ({wallMs: Date.now(), uptimeMs: Math.floor(performance.now())});
